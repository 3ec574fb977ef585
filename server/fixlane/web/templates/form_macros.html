{# Fields that show the values and errors of the page's `form`. Import "with context". #}
{% from "macros.html" import alert, csrf_field, icon, input_field, select_field with context %}

{% macro form_error() %}
{% if form.error %}{{ alert(form.error) }}{% endif %}
{% endmacro %}

{% macro post_form(action=none) %}
<form class="stack" method="post"{{ {"action": action}|xmlattr }}>
  {{ csrf_field() }}
  {% if form.error %}
  {{ form_error() }}
  {% elif form.field_errors %}
  {{ alert(t("forms.check_fields")) }}
  {% endif %}
  {{ caller() }}
</form>
{% endmacro %}

{% macro action_button(action, label, style="button-secondary") %}
<form method="post" action="{{ action }}">
  {{ csrf_field() }}
  <button class="button {{ style }}">{{ label }}</button>
</form>
{% endmacro %}

{% macro text_input(name, label) %}
{{ input_field(name, label, form.values.get(name, ""), form.field_errors.get(name), **kwargs) }}
{% endmacro %}

{% macro email_input(autocomplete="username") %}
{{ text_input("email", t("account.email"), type="email", autocomplete=autocomplete, autocapitalize="none") }}
{% endmacro %}

{# A password is never sent back to the browser. #}
{% macro password_input(name, label) %}
{{ input_field(name, label, "", form.field_errors.get(name), type="password", maxlength=200, **kwargs) }}
{% endmacro %}

{% macro new_password_input(name, label) %}
{{ password_input(name, label, hint=t("account.password_hint"), minlength=10, autocomplete="new-password") }}
{% endmacro %}

{% macro code_input() %}
{{ text_input("code", t("account.code"), class="code-input", inputmode="numeric", pattern="[0-9]{6}", maxlength=6, autocomplete="one-time-code", autofocus="") }}
{% endmacro %}

{% macro select_input(name, label, options, hint=none) %}
{% set value = form.values.get(name, "") %}
{% set placeholder = [] if value else [("", t("forms.choose"))] %}
{{ select_field(name, label, placeholder + options, value, form.field_errors.get(name), hint) }}
{% endmacro %}

{% macro back_link(path, label) %}
<a class="text-link" href="{{ path }}">{{ icon("chevron-left") }}{{ label }}</a>
{% endmacro %}
