{% extends "data/import_layout.html" %}
{% from "macros.html" import badge, icon %}
{% block content %}
{% include "data/upload_form.html" %}
<section class="card">
  <header class="page-header">
    <div>
      <h2>{{ t("data.columns_title") }}</h2>
      <p class="secondary">{{ t("data.columns_text") }}</p>
    </div>
    <a class="button button-secondary button-small" href="/data/import/{{ kind }}/template">{{ icon("download") }}{{ t("data.template") }}</a>
  </header>
  <ul class="list column-list">
    {% for column in columns %}
    <li class="row">
      <strong class="row-text">{{ t("exports.column_" ~ column.field) }}</strong>
      {{ badge(t("data.required"), "info") if column.is_required else badge(t("data.optional")) }}
    </li>
    {% endfor %}
  </ul>
</section>
{% endblock %}
