{% extends "centered.html" %}
{% import "form_macros.html" as forms with context %}
{% block title %}{{ t("web.error_" ~ text_name ~ "_title") }}{% endblock %}
{% block subtitle %}{{ t("web.error_" ~ text_name ~ "_text") }}{% endblock %}
{% block content %}
<p class="centered">{{ forms.back_link(back_path, t("web.error_back")) }}</p>
{% endblock %}
