{% extends "centered.html" %}
{% import "form_macros.html" as forms with context %}
{% block title %}{{ t("account.code_title") }}{% endblock %}
{% block subtitle %}{{ t("account.code_subtitle") }}{% endblock %}
{% block content %}
{% set path = flow_path ~ "/" ~ challenge_id %}
{% call forms.post_form(path) %}
<div class="card">{{ forms.code_input() }}</div>
<button class="button">{{ t("account.confirm") }}</button>
{% endcall %}
<div class="actions actions-spread">
  {{ forms.back_link(flow_path, t("account.start_over")) }}
  {{ forms.action_button(path ~ "/resend", t("account.resend_code"), "button-secondary button-small") }}
</div>
{% endblock %}
