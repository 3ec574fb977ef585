{% extends "links/layout.html" %}
{% from "macros.html" import icon_tile %}
{% block title %}{{ t("links." ~ action ~ "_title", number=quote.record.number) }}{% endblock %}
{% block content %}
<form class="card confirmation" method="post" action="{{ page_path }}/quotes/{{ quote.record.id }}/{{ action }}">
  <input type="hidden" name="revision" value="{{ quote.revision }}">
  <header class="intro">
    {{ icon_tile("circle-check", "success") if action == "approve" else icon_tile("circle-x", "danger") }}
    <h2>{{ self.title() }}</h2>
    <p class="figure">{{ quote.record.total_cents|money(view.company.currency) }}</p>
    <p class="secondary">{{ t("links." ~ action ~ "_text") }}</p>
  </header>
  <div class="button-pair">
    <a class="button button-secondary" href="{{ page_path }}">{{ t("links.back") }}</a>
    <button class="button{{ ' button-danger' if action == 'refuse' }}">{{ t("links." ~ action ~ "_submit") }}</button>
  </div>
</form>
{% endblock %}
