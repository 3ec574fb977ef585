{% extends "owner.html" %}
{% import "form_macros.html" as forms with context %}
{% from "macros.html" import alert, badge, icon, icon_tile %}
{% macro describe_access(person) -%}
{{ t("company.role_" ~ person.role) }} ·
{{ t("company.all_stores") if person.role == "owner" else stores|selectattr("id", "in", person.store_ids)|join(", ", "name") }}
{%- if person.commission_pct %} · {{ t("company.commission_rate", rate=person.commission_pct|number) }}{% endif %}
{%- endmacro %}
{% block title %}{{ t("web.team") }}{% endblock %}
{% block subtitle %}{{ t("company.team_subtitle") }}{% endblock %}
{% block actions %}<a class="button" href="/company/team/invite">{{ icon("user-plus") }}{{ t("company.invite") }}</a>{% endblock %}
{% block content %}
{{ forms.form_error() }}
{% for error in form.field_errors.values() %}{{ alert(error) }}{% endfor %}
<div class="card list">
  {% for member in members %}
  <a class="row" href="/company/team/{{ member.id }}">
    <span class="tile avatar tone-{{ 'info' if member.is_active else 'neutral' }}" aria-hidden="true">{{ member.name.split()[:2]|map("first")|join|upper }}</span>
    <span class="row-text">
      <span class="row-title">
        <strong>{{ member.name }}</strong>
        {% if member.id == current_user_id %}{{ badge(t("company.you"), "info") }}{% endif %}
        {% if not member.is_active %}{{ badge(t("company.deactivated")) }}{% endif %}
      </span>
      <span class="secondary">{{ member.email }}</span>
      <span class="secondary">{{ describe_access(member) }}</span>
    </span>
    {{ icon("chevron-right") }}
  </a>
  {% endfor %}
</div>
{% if invitations %}
<h2>{{ t("company.invitations") }}</h2>
<ul class="card list">
  {% for invitation in invitations %}
  {% set path = "/company/team/invitations/" ~ invitation.id %}
  <li class="row row-wrap">
    {{ icon_tile("mail", "neutral") }}
    <span class="row-text">
      <span class="row-title"><strong>{{ invitation.name }}</strong> {{ badge(t("company.expired"), "warning") if invitation.expires_at <= current_time else badge(t("company.pending")) }}</span>
      <span class="secondary">{{ invitation.email }}</span>
      <span class="secondary">{{ describe_access(invitation) }}</span>
    </span>
    <div class="actions">
      {{ forms.action_button(path ~ "/resend", t("company.resend"), "button-secondary button-small") }}
      <a class="button button-plain button-small" href="{{ path }}/cancel">{{ t("company.cancel_invitation") }}</a>
    </div>
  </li>
  {% endfor %}
</ul>
{% elif members|length == 1 %}
{{ alert(t("company.team_empty"), "info") }}
{% endif %}
{% endblock %}
