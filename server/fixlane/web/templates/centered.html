{# The layout of pages that need no session. #}
{% extends "base.html" %}
{% from "macros.html" import alert, icon %}
{% block body %}
<main class="page page-centered">
  <header class="intro">
    <span class="logo logo-large">{{ icon("wrench") }}</span>
    <h1>{{ self.title() }}</h1>
    <p class="secondary">{% block subtitle %}{% endblock %}</p>
  </header>
  {% if done_notice and request.method == "GET" %}{{ alert(done_notice, "success") }}{% endif %}
  {% block content %}{% endblock %}
</main>
{% endblock %}
