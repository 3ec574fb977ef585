{% extends "company/confirm.html" %}
{% set cancel_path = "/company/team/" ~ member.id %}
{% block title %}{{ t("company.deactivate_title", name=member.name) }}{% endblock %}
{% block consequence %}{{ t("company.deactivate_text") }}{% endblock %}
{% block action_label %}{{ t("company.deactivate") }}{% endblock %}
