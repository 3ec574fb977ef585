{% macro count_list(kind, report, new_label) %}
<dl class="card card-summary count-list">
  {% for label, count in [
    (new_label, report.new_count),
    (t("data.opening_balances"), report.opening_balance_count) if kind == "products" else (t("data.repeated"), report.repeated_count),
    (t("data.existing"), report.existing_count),
  ] %}
  <div><dt>{{ label }}</dt><dd class="figure">{{ count|number }}</dd></div>
  {% endfor %}
</dl>
{% endmacro %}
