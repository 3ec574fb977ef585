{% extends "owner.html" %}
{% from "macros.html" import icon %}
{% block title %}{{ t("data.import_" ~ kind) }}{% endblock %}
{% block head %}<link rel="stylesheet" href="/static/data.css">{% endblock %}
{% block back_link %}<a class="text-link" href="/data">{{ icon("chevron-left") }}{{ t("data.title") }}</a>{% endblock %}
{% block subtitle %}
{% if report is defined %}
{{ form.file_name }}
{% if report.sheet_name %} · {{ t("data.sheet", name=report.sheet_name) }}{% endif %}
 · {{ (stores|selectattr("id", "eq", form.store_id)|first).name }}
{% else %}
{{ t("data.import_subtitle") }}
{% endif %}
{% endblock %}
