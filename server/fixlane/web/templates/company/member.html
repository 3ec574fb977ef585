{% extends "owner.html" %}
{% import "form_macros.html" as forms with context %}
{% from "macros.html" import field_note %}
{% block back_link %}{{ forms.back_link("/company/team", t("web.team")) }}{% endblock %}
{% block title %}{{ member.name if member else t("company.invite") }}{% endblock %}
{% block subtitle %}{{ member.email if member else t("company.invite_subtitle") }}{% endblock %}
{% block content %}
{% if member and not member.is_active %}
<div class="card">
  <p>{{ t("company.deactivated_text") }}</p>
  {{ forms.action_button("/company/team/" ~ member.id ~ "/reactivate", t("company.reactivate")) }}
</div>
{% endif %}
{% call forms.post_form() %}
<div class="card">
  {% if not member %}{{ forms.email_input("off") }}{% endif %}
  <div class="columns">
    {{ forms.text_input("name", t("company.name"), maxlength=200, autocomplete="off") }}
    {{ forms.text_input("commission_pct", t("company.commission"), hint=t("company.commission_hint"), type="number", min=0, max=100, step="0.01") }}
  </div>
</div>
<div class="card">
  <fieldset class="field" aria-describedby="role-note">
    <legend><h2>{{ t("company.role") }}</h2></legend>
    {% for role in roles|reverse %}
    <label class="choice">
      <input type="radio" name="role" value="{{ role }}"{{ " checked" if form.values.get("role") == role }} required>
      <span class="row-text">{{ t("company.role_" ~ role) }}<span class="secondary">{{ t("company.role_" ~ role ~ "_text") }}</span></span>
    </label>
    {% endfor %}
    {{ field_note("role", form.field_errors.get("role"), t("company.role_hint") if member else none) }}
  </fieldset>
</div>
<div class="card">
  <fieldset class="field" aria-describedby="store_ids-note">
    <legend><h2>{{ t("web.stores") }}</h2></legend>
    {% for store in stores %}
    <label class="choice">
      <input type="checkbox" name="store_ids" value="{{ store.id }}"{{ " checked" if store.id|string in form.values.getlist("store_ids") }}>{{ store.name }}
    </label>
    {% endfor %}
    {{ field_note("store_ids", form.field_errors.get("store_ids"), t("company.stores_hint")) }}
  </fieldset>
</div>
<div class="actions actions-spread">
  <button class="button">{{ t("company.save") if member else t("company.send_invitation") }}</button>
  {% if member and member.is_active %}
  <a class="button button-danger" href="/company/team/{{ member.id }}/deactivate">{{ t("company.deactivate") }}</a>
  {% endif %}
</div>
{% endcall %}
{% endblock %}
