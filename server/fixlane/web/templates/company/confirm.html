{% extends "owner.html" %}
{% import "form_macros.html" as forms with context %}
{# Asks before an action that ends access for somebody. A child template sets `cancel_path`. #}
{% block content %}
{% call forms.post_form() %}
<div class="card">
  <p>{{ self.consequence() }}</p>
  <div class="actions">
    <button class="button button-danger">{{ self.action_label() }}</button>
    <a class="button button-plain" href="{{ cancel_path }}">{{ t("company.go_back") }}</a>
  </div>
</div>
{% endcall %}
{% endblock %}
