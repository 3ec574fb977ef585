{% extends "owner.html" %}
{% from "macros.html" import badge, icon_tile %}
{% set platform_names = {"ios": "iOS", "android": "Android", "web": t("company.browser")} %}
{% block title %}{{ t("web.devices") }}{% endblock %}
{% block subtitle %}{{ t("company.devices_subtitle") }}{% endblock %}
{% block content %}
<ul class="card list">
  {% for device in devices %}
  {% set last_seen = t("company.active_now") if device.is_current else t("company.last_seen", time=(device.last_seen_at - current_time)|relative_time) %}
  <li class="row">
    {{ icon_tile("monitor" if device.platform == "web" else "smartphone") }}
    <span class="row-text">
      <span class="row-title">
        <strong>{{ device.label }}</strong>
        {% if device.is_current %}{{ badge(t("company.this_device"), "success") }}{% endif %}
      </span>
      <span class="secondary">{{ device.user.name }} · {{ platform_names.get(device.platform, device.platform) }} · {{ last_seen }}</span>
    </span>
    {% if not device.is_current %}
    <a class="button button-danger button-small" href="/company/devices/{{ device.id }}/revoke" aria-label="{{ t('company.revoke_label', label=device.label, name=device.user.name) }}">{{ t("company.revoke") }}</a>
    {% endif %}
  </li>
  {% endfor %}
</ul>
{% endblock %}
