{% extends "centered.html" %}
{% block title %}{{ t("links.unavailable_title") }}{% endblock %}
{% block subtitle %}{{ t("links.unavailable_text") }}{% endblock %}
