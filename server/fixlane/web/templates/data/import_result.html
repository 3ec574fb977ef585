{% extends "data/import_layout.html" %}
{% from "macros.html" import alert %}
{% from "data/counts.html" import count_list %}
{% block content %}
{{ alert(t("data.complete"), "success") }}
{{ count_list(kind, report, t("data.added_" ~ kind)) }}
<div class="actions">
  <a class="button" href="/data">{{ t("data.done") }}</a>
  <a class="button button-plain" href="/data/import/{{ kind }}">{{ t("data.import_another") }}</a>
</div>
{% endblock %}
