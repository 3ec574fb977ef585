{% extends "centered.html" %}
{% import "form_macros.html" as forms with context %}
{% block title %}{{ t("account.sign_up_closed_title") }}{% endblock %}
{% block subtitle %}{{ t("account.sign_up_closed_subtitle") }}{% endblock %}
{% block content %}
<p class="centered">{{ forms.back_link("/sign-in", t("account.back_to_sign_in")) }}</p>
{% endblock %}
