{% extends "centered.html" %}
{% from "macros.html" import icon_tile %}
{% block title %}{{ t("account.accepted_title") }}{% endblock %}
{% block subtitle %}{{ t("account.accepted_subtitle") }}{% endblock %}
{% block content %}
<ol class="card list">
  <li class="row">{{ icon_tile("smartphone") }}{{ t("account.accepted_open_app") }}</li>
  <li class="row">{{ icon_tile("lock") }}{{ t("account.accepted_sign_in") }}</li>
  <li class="row">{{ icon_tile("mail") }}{{ t("account.accepted_enter_code") }}</li>
</ol>
{% endblock %}
