{% extends "company/confirm.html" %}
{% set cancel_path = "/company/devices" %}
{% block title %}{{ t("company.revoke_title", label=device.label) }}{% endblock %}
{% block consequence %}{{ t("company.revoke_text", name=user.name) }}{% endblock %}
{% block action_label %}{{ t("company.revoke") }}{% endblock %}
