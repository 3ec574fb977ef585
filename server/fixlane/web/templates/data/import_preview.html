{% extends "data/import_layout.html" %}
{% from "macros.html" import alert, csrf_field, icon with context %}
{% from "data/counts.html" import count_list %}
{% set number_fields = ["price_cents", "min_qty", "balance"] %}
{% block content %}
{{ count_list(kind, report, t("data.new_" ~ kind)) }}
{% if not report.has_changes %}
{{ alert(t("data.nothing_new"), "info") }}
{% elif report.existing_count %}
{{ alert(t("data.existing_note"), "info") }}
{% endif %}
{% if report.ignored_column_names %}
{{ alert(t("data.ignored_columns", names=report.ignored_column_names|join(", ")), "warning") }}
{% endif %}

{% if report.samples %}
<section class="card">
  <h2 id="samples-title">{{ t("data.samples_title") }}</h2>
  <div class="table-scroll" tabindex="0" role="region" aria-labelledby="samples-title">
    <table class="sample-table">
      <thead>
        <tr>
          <th scope="col">{{ t("data.line") }}</th>
          {% for column in columns %}
          <th scope="col"{% if column.field in number_fields %} class="numeric"{% endif %}>{{ t("exports.column_" ~ column.field) }}</th>
          {% endfor %}
        </tr>
      </thead>
      <tbody>
        {% for sample in report.samples %}
        <tr>
          <td class="secondary">{{ sample.line_number }}</td>
          {% for column in columns %}
          {% set value = sample.body[column.field] %}
          {% if column.field in number_fields %}
          <td class="numeric">{{ value|money(currency) if column.field == "price_cents" else value|number }}</td>
          {% else %}
          <td class="cell-{{ column.field }}">{{ value or "—" }}</td>
          {% endif %}
          {% endfor %}
        </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
</section>
{% endif %}

{% if upload_id %}
<form class="field" method="post" action="/data/import/{{ kind }}/confirm">
  {{ csrf_field() }}
  <input type="hidden" name="upload_id" value="{{ upload_id }}">
  <div class="actions">
    <button class="button">{{ icon("check") }}{{ t("data.confirm") }}</button>
    <a class="button button-plain" href="/data/import/{{ kind }}">{{ t("data.choose_another") }}</a>
  </div>
  <p class="field-hint">{{ t("data.confirm_hint") }}</p>
</form>
{% else %}
<div class="actions"><a class="button" href="/data/import/{{ kind }}">{{ t("data.choose_another") }}</a></div>
{% endif %}
{% endblock %}
