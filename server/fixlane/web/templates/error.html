{% extends "centered.html" %}
{% block title %}{{ t("web.error_" ~ text_name ~ "_title") }}{% endblock %}
{% block subtitle %}{{ t("web.error_" ~ text_name ~ "_text") }}{% endblock %}
