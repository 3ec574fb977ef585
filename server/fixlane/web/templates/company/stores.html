{% extends "owner.html" %}
{% from "macros.html" import icon, icon_tile %}
{% block title %}{{ t("web.stores") }}{% endblock %}
{% block subtitle %}{{ t("company.stores_subtitle") }}{% endblock %}
{% block actions %}<a class="button" href="/company/stores/new">{{ icon("plus") }}{{ t("company.new_store") }}</a>{% endblock %}
{% block content %}
<div class="card list">
  {% for store in stores %}
  {% set warranty = t("company.warranty", days=store.warranty_days) if store.warranty_days else t("company.no_warranty") %}
  <a class="row" href="/company/stores/{{ store.id }}">
    {{ icon_tile("store") }}
    <span class="row-text">
      <strong>{{ store.name }}</strong>
      <span class="secondary">{{ [store.address, store.phone]|select|join(" · ") or t("company.no_contact") }}</span>
      <span class="secondary">{{ format_time_zone(store.time_zone) }} · {{ warranty }}</span>
    </span>
    {{ icon("chevron-right") }}
  </a>
  {% endfor %}
</div>
{% endblock %}
