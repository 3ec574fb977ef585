{% extends "centered.html" %}
{% import "form_macros.html" as forms with context %}
{% block title %}{{ t("account.reset_title") }}{% endblock %}
{% block subtitle %}{{ t("account.reset_subtitle") }}{% endblock %}
{% block content %}
{% call forms.post_form("/forgot-password/" ~ challenge_id) %}
<div class="card">
  {{ forms.code_input() }}
  {{ forms.new_password_input("new_password", t("account.new_password")) }}
</div>
<button class="button">{{ t("account.change_password") }}</button>
{% endcall %}
<p class="centered">{{ forms.back_link("/forgot-password", t("account.start_over")) }}</p>
{% endblock %}
