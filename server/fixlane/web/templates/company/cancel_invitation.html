{% extends "company/confirm.html" %}
{% set cancel_path = "/company/team" %}
{% block title %}{{ t("company.cancel_invitation_title", name=invitation.name) }}{% endblock %}
{% block consequence %}{{ t("company.cancel_invitation_text", email=invitation.email) }}{% endblock %}
{% block action_label %}{{ t("company.cancel_invitation") }}{% endblock %}
