{% extends "centered.html" %}
{% import "form_macros.html" as forms with context %}
{% block title %}{{ t("account.invitation_title", company=company.name) }}{% endblock %}
{% block subtitle %}{{ t("account.invitation_subtitle", role=t("company.role_" ~ invitation.role)) }}{% endblock %}
{% block content %}
{% from "macros.html" import input_field %}
{% call forms.post_form() %}
<div class="card">
  {{ input_field("email", t("account.email"), invitation.email, type="email", autocomplete="username", readonly="") }}
  {{ forms.text_input("name", t("account.your_name"), maxlength=200, autocomplete="name") }}
  {{ forms.new_password_input("password", t("account.password")) }}
</div>
<button class="button">{{ t("account.accept_invitation") }}</button>
{% endcall %}
{% endblock %}
