{% from "macros.html" import control_attributes, csrf_field, field_note, icon, select_field with context %}
{% set error = file_error|default(none) %}
<form class="card" method="post" action="/data/import/{{ kind }}" enctype="multipart/form-data">
  {{ csrf_field() }}
  <div class="field">
    <label for="file">{{ t("data.file") }}</label>
    <input{{ control_attributes("file", error, true) }} class="file-input" type="file" accept=".csv,.tsv,.txt,.xlsx" required>
    {{ field_note("file", error, t("data.file_hint")) }}
  </div>
  <div class="columns">
    {% set store_options = [] %}
    {% for store in stores %}{% set _ = store_options.append((store.id, store.name)) %}{% endfor %}
    {{ select_field("store_id", t("data.store"), store_options, form.store_id, hint=t("data." ~ kind ~ "_store_hint")) }}
    {% if kind == "products" %}
    {{ select_field(
      "decimal_separator",
      t("data.decimal_separator"),
      [("auto", t("data.separator_auto")), ("point", t("data.separator_point")), ("comma", t("data.separator_comma"))],
      form.decimal_separator,
      hint=t("data.decimal_separator_hint"),
    ) }}
    {% endif %}
  </div>
  <div class="actions"><button class="button">{{ icon("upload") }}{{ t("data.preview_button") }}</button></div>
</form>
