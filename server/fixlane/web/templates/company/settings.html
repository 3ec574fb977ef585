{% extends "owner.html" %}
{% import "form_macros.html" as forms with context %}
{% from "macros.html" import icon, icon_tile %}
{% block title %}{{ t("web.company") }}{% endblock %}
{% block subtitle %}{{ t("company.signed_in_as", name=account.name, email=account.email) }}{% endblock %}
{% block content %}
<section class="card card-summary">
  <h2>{{ account.company.name }}</h2>
  <dl class="figures">
    <div><dt>{{ t("web.stores") }}</dt><dd class="figure">{{ account.stores|length }}</dd></div>
    <div><dt>{{ t("web.team") }}</dt><dd class="figure">{{ member_count }}</dd></div>
    <div><dt>{{ t("company.currency") }}</dt><dd class="figure">{{ account.company.currency }}</dd></div>
  </dl>
</section>
<div class="card list">
  {% for path, icon_name, tone, title, text in [
    ("/company/stores", "store", "info", t("company.step_stores"), t("company.step_stores_text")),
    ("/company/team/invite", "user-plus", "success", t("company.step_team"), t("company.step_team_text")),
    ("/data", "upload", "accent", t("company.step_import"), t("company.step_import_text")),
  ] %}
  <a class="row" href="{{ path }}">
    {{ icon_tile(icon_name, tone) }}
    <span class="row-text"><strong>{{ title }}</strong><span class="secondary">{{ text }}</span></span>
    {{ icon("chevron-right") }}
  </a>
  {% endfor %}
</div>
{% call forms.post_form() %}
<section class="card">
  <h2>{{ t("company.details") }}</h2>
  <div class="columns">
    {{ forms.text_input("name", t("company.company_name"), maxlength=200) }}
    {{ forms.select_input("locale", t("company.language"), languages, t("company.language_hint")) }}
  </div>
  <div class="actions"><button class="button">{{ t("company.save") }}</button></div>
</section>
{% endcall %}
{% endblock %}
