{% from "macros.html" import badge %}
{% set order = view.order %}
{% set steps = ["open", "in_repair", "ready", "delivered"] %}
{% set tone, step_index = {
  "open": ("neutral", 0),
  "in_repair": ("info", 1),
  "awaiting_part": ("warning", 1),
  "ready": ("success", 2),
  "delivered": ("neutral", 3),
  "cancelled": ("danger", none),
}[order.status] %}
<section class="card">
  <header class="card-heading">
    <p class="label">{{ t("links.order_title", number=order.number) }}</p>
    {{ badge(t("links.order_status_" ~ order.status), tone) }}
    <h2>{{ t("links.order_headline_" ~ order.status) }}</h2>
    <p class="secondary">{{ t("links.order_text_" ~ order.status) }}</p>
  </header>
  {% if step_index is not none %}
  <ol class="progress progress-{{ tone }}" aria-label="{{ t('links.progress') }}">
    {% for step in steps %}
    <li{% if loop.index0 <= step_index %} class="is-reached"{% endif %}{% if loop.index0 == step_index %} aria-current="step"{% endif %}>{{ t("links.order_status_" ~ step) }}</li>
    {% endfor %}
  </ol>
  {% endif %}
  <dl class="facts">
    <div class="fact-wide">
      <dt class="label">{{ t("links.equipment") }}</dt>
      <dd>{{ [view.equipment.type, [view.equipment.brand, view.equipment.model]|select|join(" ")]|select|join(" · ") }}</dd>
    </div>
    <div>
      <dt class="label">{{ t("links.received_on") }}</dt>
      <dd>{{ order.created_at|date(view.store.time_zone) }}</dd>
    </div>
    <div>
      <dt class="label">{{ t("links.updated_at") }}</dt>
      <dd>{{ order.status_changed_at|datetime(view.store.time_zone) }}</dd>
    </div>
  </dl>
</section>
