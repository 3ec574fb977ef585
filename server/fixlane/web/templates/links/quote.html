{% from "macros.html" import alert, badge, icon %}
{% set record = quote.record %}
{% set currency = view.company.currency %}
{% set tone = {"sent": "info", "approved": "success", "refused": "danger", "expired": "warning"}.get(quote.status) %}
{# A draft's terms were never sent, so they stay hidden after it expires too. #}
{% if record.status == "draft" %}
<section class="card">
  <header class="card-heading">
    <p class="label">{{ t("links.quote_title", number=record.number) }}</p>
    <h2>{{ t("links.quote_draft_headline") }}</h2>
    <p class="secondary">{{ t("links.quote_draft_text") }}</p>
  </header>
</section>
{% else %}
<section class="card">
  <header class="card-heading">
    <h2 class="label">{{ t("links.quote_title", number=record.number) }}</h2>
    {{ badge(t("links.quote_status_" ~ quote.status), tone) }}
    <p class="figure">{{ record.total_cents|money(currency) }}</p>
    {% if quote.status == "sent" %}
    <p class="secondary validity">{{ icon("clock") }}{{ t("links.valid_until", date=record.valid_until|date) }}</p>
    {% endif %}
  </header>
  {% if quote.status == "approved" %}
  {{ alert(t("links.quote_approved", date=record.status_changed_at|date(view.store.time_zone)), "success") }}
  {% elif quote.status == "refused" %}
  {{ alert(t("links.quote_refused", date=record.status_changed_at|date(view.store.time_zone)), "info") }}
  {% elif quote.status == "expired" %}
  {{ alert(t("links.quote_expired", date=record.valid_until|date), "warning") }}
  {% endif %}
  <ul class="quote-lines">
    {% for line in quote.lines %}
    <li class="row">
      <span class="row-text">
        <strong>{{ line.item.description }}</strong>
        <span class="secondary">{{ line.item.qty|number }} × {{ line.item.unit_price_cents|money(currency) }}</span>
      </span>
      <strong class="numeric">{{ line.total_cents|money(currency) }}</strong>
    </li>
    {% endfor %}
  </ul>
  <dl class="quote-totals">
    {% if record.discount_cents %}
    <div class="secondary"><dt>{{ t("links.subtotal") }}</dt><dd class="numeric">{{ (record.total_cents + record.discount_cents)|money(currency) }}</dd></div>
    <div class="quote-discount"><dt>{{ t("links.discount") }}</dt><dd class="numeric">−{{ record.discount_cents|money(currency) }}</dd></div>
    {% endif %}
    <div class="quote-total"><dt>{{ t("links.total") }}</dt><dd class="numeric">{{ record.total_cents|money(currency) }}</dd></div>
  </dl>
  {% if quote.status == "sent" %}
  {% set quote_path = page_path ~ "/quotes/" ~ record.id %}
  <div class="button-pair">
    <a class="button button-danger" href="{{ quote_path }}/refuse?revision={{ quote.revision }}">{{ t("links.refuse") }}</a>
    <a class="button" href="{{ quote_path }}/approve?revision={{ quote.revision }}">{{ icon("check") }}{{ t("links.approve") }}</a>
  </div>
  {% endif %}
</section>
{% endif %}
