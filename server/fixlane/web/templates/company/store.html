{% extends "owner.html" %}
{% import "form_macros.html" as forms with context %}
{% block back_link %}{{ forms.back_link("/company/stores", t("web.stores")) }}{% endblock %}
{% block title %}{{ store.name if store else t("company.new_store") }}{% endblock %}
{% block subtitle %}{{ t("company.store_subtitle") }}{% endblock %}
{% block content %}
{% call forms.post_form() %}
<div class="card">
  <div class="columns">
    {{ forms.text_input("name", t("company.store_name"), maxlength=200) }}
    {{ forms.text_input("phone", t("company.phone"), type="tel", maxlength=40, required=false) }}
  </div>
  {{ forms.text_input("address", t("company.address"), maxlength=200, required=false) }}
  <div class="columns">
    {{ forms.select_input("time_zone", t("company.time_zone"), time_zones, t("company.time_zone_hint")) }}
    {{ forms.text_input("warranty_days", t("company.warranty_days"), hint=t("company.warranty_hint"), type="number", min=0, max=3650) }}
  </div>
</div>
<div class="actions"><button class="button">{{ t("company.save") if store else t("company.create_store") }}</button></div>
{% endcall %}
{% endblock %}
