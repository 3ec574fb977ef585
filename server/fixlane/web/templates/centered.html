{# The layout of pages that need no session. #}
{% extends "base.html" %}
{% from "macros.html" import icon %}
{% block body %}
<main class="page page-centered">
  <header class="intro">
    <span class="logo logo-large">{{ icon("wrench") }}</span>
    <h1>{{ self.title() }}</h1>
    <p class="secondary">{% block subtitle %}{% endblock %}</p>
  </header>
  {% block content %}{% endblock %}
</main>
{% endblock %}
