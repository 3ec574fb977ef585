{% extends "base.html" %}
{% from "macros.html" import icon %}
{% block site_name %}{{ view.company.name }}{% endblock %}
{% block head %}
<link rel="stylesheet" href="/static/links.css">
{% endblock %}
{% block body %}
<main class="page link-page">
  <header class="link-header">
    <span class="logo">{{ icon("wrench") }}</span>
    <div>
      <h1>{{ view.company.name }}</h1>
      <p class="secondary">{{ view.store.name }}</p>
    </div>
  </header>
  {% block content %}{% endblock %}
</main>
{% endblock %}
