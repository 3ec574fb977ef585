<!doctype html>
<html lang="{{ locale }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{% block title required %}{% endblock %} · {% block site_name %}Fixlane{% endblock %}</title>
  <link rel="icon" href="/static/favicon.svg">
  <link rel="stylesheet" href="/static/theme.css">
  <link rel="stylesheet" href="/static/components.css">
  {% block head %}{% endblock %}
</head>
<body>
  {% block body %}
  <main class="page page-narrow">{% block content %}{% endblock %}</main>
  {% endblock %}
</body>
</html>
