{% extends "links/layout.html" %}
{% from "macros.html" import alert %}
{% block title %}
{%- if view.link.order_id %}{{ t("links.order_title", number=view.order.number) }}
{%- else %}{{ t("links.quote_title", number=view.quotes[0].record.number) }}{% endif -%}
{% endblock %}
{% block head %}
{{ super() }}
<script type="module" src="/static/links.js"></script>
{% endblock %}
{% block content %}
{% if has_changed %}{{ alert(t("links.quote_changed"), "warning") }}{% endif %}
<div id="disconnected-notice" hidden>{{ alert(t("links.disconnected"), "warning") }}</div>
<div id="link-content" class="link-content" aria-live="polite" data-events-url="{{ page_path }}/events">
{% include "links/content.html" %}
</div>
{% endblock %}
