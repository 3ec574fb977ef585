{% extends "centered.html" %}
{% import "form_macros.html" as forms with context %}
{% block title %}{{ t("account.sign_in_title") }}{% endblock %}
{% block subtitle %}{{ t("account.sign_in_subtitle") }}{% endblock %}
{% block content %}
{% call forms.post_form() %}
<div class="card">
  {{ forms.email_input() }}
  {{ forms.password_input("password", t("account.password"), autocomplete="current-password") }}
  <a class="text-link align-end" href="/forgot-password">{{ t("account.forgot_password") }}</a>
</div>
<button class="button">{{ t("account.sign_in") }}</button>
{% endcall %}
{% if is_sign_up_open %}
<p class="secondary centered">{{ t("account.new_here") }} <a class="text-link" href="/sign-up">{{ t("account.sign_up_title") }}</a></p>
{% endif %}
{% endblock %}
