{# The part of the page that each live event replaces. #}
{% from "macros.html" import icon, icon_tile %}
{# A quote that waits for an answer comes first. #}
{% for quote in view.quotes if quote.status == "sent" %}
{% include "links/quote.html" %}
{% endfor %}
{% if view.order %}
{% include "links/order.html" %}
{% endif %}
{% for quote in view.quotes if quote.status != "sent" %}
{% include "links/quote.html" %}
{% endfor %}
{% if view.store.phone or view.store.address %}
<section class="card list" aria-label="{{ t('links.contact') }}">
  {% if view.store.phone %}
  <a class="row" href="tel:{{ view.store.phone|select('in', '+0123456789')|join }}">
    {{ icon_tile("phone") }}
    <span class="row-text"><span class="secondary">{{ t("links.call") }}</span><strong>{{ view.store.phone }}</strong></span>
    {{ icon("chevron-right") }}
  </a>
  {% endif %}
  {% if view.store.address %}
  <p class="row">
    {{ icon_tile("map-pin") }}
    <span class="row-text"><span class="secondary">{{ t("links.address") }}</span><strong>{{ view.store.address }}</strong></span>
  </p>
  {% endif %}
</section>
{% endif %}
