{% extends "centered.html" %}
{% import "form_macros.html" as forms with context %}
{% block title %}{{ t("account.forgot_password") }}{% endblock %}
{% block subtitle %}{{ t("account.forgot_password_subtitle") }}{% endblock %}
{% block content %}
{% call forms.post_form() %}
<div class="card">{{ forms.email_input() }}</div>
<button class="button">{{ t("account.send_code") }}</button>
{% endcall %}
<p class="centered">{{ forms.back_link("/sign-in", t("account.back_to_sign_in")) }}</p>
{% endblock %}
