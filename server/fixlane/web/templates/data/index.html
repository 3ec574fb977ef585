{% extends "owner.html" %}
{% from "macros.html" import icon, icon_tile %}
{% set tiles = {
  "clients": ("users", "info"),
  "products": ("package", "warning"),
  "orders": ("wrench", "accent"),
  "sales": ("receipt", "success"),
  "finance": ("wallet", "neutral"),
} %}
{% macro kind_summary(kind) %}
{{ icon_tile(*tiles[kind]) }}
<span class="row-text">
  <strong>{{ t("data." ~ kind) }}</strong>
  <span class="secondary">{{ t("data." ~ kind ~ "_summary") }}</span>
</span>
{% endmacro %}

{% block title %}{{ t("data.title") }}{% endblock %}
{% block head %}<link rel="stylesheet" href="/static/data.css">{% endblock %}
{% block subtitle %}{{ t("data.subtitle") }}{% endblock %}
{% block content %}
<h2>{{ t("data.import") }}</h2>
<div class="card list">
  {% for kind in ["clients", "products"] %}
  <a class="row" href="/data/import/{{ kind }}">{{ kind_summary(kind) }}{{ icon("chevron-right") }}</a>
  {% endfor %}
</div>

<h2>{{ t("data.export") }}</h2>
<form class="card list" action="/data/export">
  {% if stores|length > 1 %}
  <div class="field export-store">
    <label for="store_id">{{ t("data.store") }}</label>
    <select id="store_id" name="store_id">
      <option value="all">{{ t("data.all_stores") }}</option>
      {% for store in stores %}<option value="{{ store.id }}">{{ store.name }}</option>{% endfor %}
    </select>
  </div>
  {% endif %}
  {% for kind in tiles %}
  <div class="row">
    {{ kind_summary(kind) }}
    <button class="button button-secondary button-small" name="kind" value="{{ kind }}" aria-label="{{ t('data.download') }}: {{ t('data.' ~ kind) }}">{{ icon("download") }}CSV</button>
  </div>
  {% endfor %}
</form>
{% endblock %}
