{# The layout of the signed-in owner's pages. #}
{% extends "base.html" %}
{% from "macros.html" import alert, csrf_field, icon with context %}
{% block body %}
<div class="shell">
  <header class="sidebar">
    <a class="brand" href="/company"><span class="logo">{{ icon("wrench") }}</span>Fixlane</a>
    <nav aria-label="{{ t('web.navigation') }}">
      {% for path, icon_name, label in [
        ("/company/settings", "building", t("web.company")),
        ("/company/stores", "store", t("web.stores")),
        ("/company/team", "users", t("web.team")),
        ("/company/devices", "smartphone", t("web.devices")),
        ("/data", "database", t("web.data")),
      ] %}
      <a href="{{ path }}"{% if request.url.path.startswith(path) %} aria-current="page"{% endif %}>{{ icon(icon_name) }}{{ label }}</a>
      {% endfor %}
    </nav>
    <form method="post" action="/sign-out">
      {{ csrf_field() }}
      <button class="button button-plain">{{ icon("log-out") }}{{ t("web.sign_out") }}</button>
    </form>
  </header>
  <main class="page">
    <header class="page-header">
      <div>
        {% block back_link %}{% endblock %}
        <h1>{{ self.title() }}</h1>
        <p class="secondary">{% block subtitle %}{% endblock %}</p>
      </div>
      {% block actions %}{% endblock %}
    </header>
    {% if done_notice and request.method == "GET" %}{{ alert(done_notice, "success") }}{% endif %}
    {% block content %}{% endblock %}
  </main>
</div>
{% endblock %}
