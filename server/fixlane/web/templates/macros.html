{# Import `csrf_field` "with context". A tone is neutral, info, warning, success, danger or accent. #}

{% macro csrf_field() %}
<input type="hidden" name="csrf_token" value="{{ get_csrf_token() }}">
{% endmacro %}

{% macro icon(name) -%}
<svg class="icon" aria-hidden="true"><use href="/static/icons.svg#{{ name }}"/></svg>
{%- endmacro %}

{% macro icon_tile(name, tone="info") -%}
<span class="tile tone-{{ tone }}">{{ icon(name) }}</span>
{%- endmacro %}

{% macro badge(text, tone="neutral") -%}
<span class="badge tone-{{ tone }}">{{ text }}</span>
{%- endmacro %}

{% macro alert(text, tone="danger") %}
<p class="alert tone-{{ tone }}" role="{{ 'alert' if tone == 'danger' else 'status' }}">
  {{ icon({"success": "circle-check", "info": "info"}.get(tone, "triangle-alert")) }}<span>{{ text }}</span>
</p>
{% endmacro %}

{% macro field_note(name, error, hint) %}
{% if error %}
<p class="field-error" id="{{ name }}-note">{{ icon("triangle-alert") }}{{ error }}</p>
{% elif hint %}
<p class="field-hint" id="{{ name }}-note">{{ hint }}</p>
{% endif %}
{% endmacro %}

{% macro control_attributes(name, error, hint) -%}
{{ {
  "id": name,
  "name": name,
  "aria-invalid": "true" if error else none,
  "aria-describedby": name ~ "-note" if error or hint else none,
}|xmlattr }}
{%- endmacro %}

{# Further keyword arguments become attributes of the input. #}
{% macro input_field(name, label, value="", error=none, hint=none, type="text", required=true) %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  <input{{ control_attributes(name, error, hint) }} type="{{ type }}" value="{{ value }}"{{ kwargs|xmlattr }}{{ " required" if required }}>
  {{ field_note(name, error, hint) }}
</div>
{% endmacro %}

{# `options` is a list of (value, text) pairs. #}
{% macro select_field(name, label, options, value="", error=none, hint=none) %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  <select{{ control_attributes(name, error, hint) }} required>
    {% for option_value, text in options %}
    <option value="{{ option_value }}"{{ " selected" if option_value|string == value|string }}>{{ text }}</option>
    {% endfor %}
  </select>
  {{ field_note(name, error, hint) }}
</div>
{% endmacro %}
