{% extends "data/import_layout.html" %}
{% from "macros.html" import alert, badge %}
{% block content %}
{{ alert(t("data.errors_summary", count=report.invalid_count|number)) }}
<section class="card">
  <h2 id="errors-title">{{ t("data.errors_title") }}</h2>
  <ol class="list error-list" tabindex="0" aria-labelledby="errors-title">
    {% for error in report.errors %}
    <li class="row">
      {{ badge(t("data.line_number", number=error.line_number), "danger") }}
      <span class="row-text">
        {% if error.column_name %}<strong>{{ error.column_name }}</strong>{% endif %}
        <span>{{ error.translate_message(locale) }}</span>
      </span>
    </li>
    {% endfor %}
  </ol>
  {% if report.unlisted_invalid_count %}
  <p class="secondary">{{ t("data.errors_unlisted", count=report.unlisted_invalid_count|number) }}</p>
  {% endif %}
</section>
{% include "data/upload_form.html" %}
{% endblock %}
