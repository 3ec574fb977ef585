/* The pages that a client opens from a link. */
.link-page { max-width: 480px; padding-top: 20px; }
.link-page .card:not(.list) { padding: 16px; }
.link-page .card.list { padding-inline: 16px; }
.link-header { display: flex; align-items: center; gap: 12px; }
.link-header h1 { font-size: 1.25rem; }
.link-header p { font-size: 0.8125rem; font-weight: 700; }
.link-content { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; }

.link-page .label { color: var(--text-secondary); font-size: 0.8125rem; font-weight: 700; }
.card-heading { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 4px 12px; }
.card-heading > :not(.label, .badge) { flex-basis: 100%; }
.card-heading h2:not(.label), .confirmation h2 { font-size: 1.25rem; line-height: 1.25; }
.link-page .figure { line-height: 1.2; }

.progress { --step-color: var(--link); display: grid; grid-template-columns: repeat(4, minmax(0, 1fr)); gap: 4px; padding: 0; color: var(--text-secondary); font-size: 0.75rem; font-weight: 700; list-style: none; }
.progress-success { --step-color: var(--success-text); }
.progress li::before { display: block; height: 6px; margin-bottom: 6px; border-radius: 3px; background: var(--divider); content: ""; }
.progress .is-reached::before { background: var(--step-color); }
.progress [aria-current] { color: var(--step-color); font-weight: 900; }

.facts { display: flex; flex-wrap: wrap; gap: 12px 16px; padding-top: 14px; border-top: 1px solid var(--divider); }
.facts > div { flex: 1 1 auto; }
.facts > .fact-wide { flex-basis: 100%; }
.facts dd { font-weight: 900; }

.validity { display: flex; align-items: center; gap: 6px; font-size: 0.8125rem; font-weight: 700; }
.validity .icon { width: 16px; height: 16px; }
.quote-lines { padding: 0; border-top: 1px solid var(--divider); list-style: none; }
.quote-lines .row { padding: 12px 0; border-bottom: 1px solid var(--divider); }
.quote-totals { display: grid; gap: 6px; font-weight: 700; }
.quote-totals > div { display: flex; justify-content: space-between; gap: 12px; }
.quote-discount { color: var(--success-text); }
.quote-total { font-size: 1.0625rem; font-weight: 900; }

.button-pair { display: flex; flex-wrap: wrap; gap: 12px; }
.button-pair .button { flex: 1 1 7.5rem; min-height: 52px; padding-inline: 12px; text-align: center; }
.confirmation .intro { padding-top: 8px; }
