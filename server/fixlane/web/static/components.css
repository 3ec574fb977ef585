/* Layout */
.page { display: grid; grid-template-columns: minmax(0, 1fr); align-content: start; gap: 16px; width: 100%; max-width: 860px; margin: 0 auto; padding: 32px 16px; }
.page-narrow { max-width: 600px; }
.page-centered { max-width: 480px; padding-top: clamp(32px, 10vh, 96px); }
.page-header { display: flex; flex-wrap: wrap; align-items: end; justify-content: space-between; gap: 12px; }
.page-header > div { display: grid; flex: 1 1 260px; justify-items: start; gap: 4px; }
.intro { display: grid; justify-items: center; gap: 8px; margin-bottom: 8px; text-align: center; }
.stack, .card { display: grid; grid-template-columns: minmax(0, 1fr); align-content: start; gap: 16px; }
.columns { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(180px, 100%), 1fr)); align-items: start; gap: 16px; }
.actions { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; }
.actions-spread { justify-content: space-between; }
.figures { display: flex; flex-wrap: wrap; gap: 8px 40px; margin-top: 8px; }
.table-scroll { overflow-x: auto; }

/* Text */
.secondary { color: var(--text-secondary); }
.centered { text-align: center; }
.numeric { font-variant-numeric: tabular-nums; text-align: end; white-space: nowrap; }
.figure { font-size: 2rem; font-weight: 900; font-variant-numeric: tabular-nums; }
.text-link { display: inline-flex; align-items: center; gap: 4px; min-height: 44px; }
.align-end { justify-self: end; margin-block: -10px; }

/* Navigation */
.shell { display: grid; grid-template-columns: 248px minmax(0, 1fr); max-width: 1160px; margin: 0 auto; }
.sidebar { position: sticky; top: 0; display: flex; flex-direction: column; gap: 20px; height: 100vh; padding: 32px 16px; }
.sidebar form { margin-top: auto; }
.sidebar nav { display: grid; gap: 4px; padding: 8px; border: 1px solid var(--card-border); border-radius: 24px; background: var(--card); box-shadow: var(--card-shadow); }
.sidebar nav a { display: flex; align-items: center; gap: 12px; min-height: 44px; padding: 0 12px; border-radius: 16px; color: var(--text-secondary); text-decoration: none; }
.sidebar nav a:hover { background: var(--neutral-fill); }
.sidebar nav a[aria-current] { background: var(--info-fill); color: var(--info-text); }
.brand { display: flex; align-items: center; gap: 12px; min-height: 44px; color: inherit; font-size: 1.25rem; font-weight: 900; }
.brand:hover { text-decoration: none; }

@media (max-width: 760px) {
  .shell { display: block; }
  .shell .page { padding-top: 20px; }
  .sidebar { position: static; flex-flow: row wrap; justify-content: space-between; gap: 12px; height: auto; padding: 16px 16px 0; }
  .sidebar nav { order: 1; grid-auto-flow: column; gap: 0; width: 100%; padding: 4px; overflow-x: auto; border-radius: 20px; }
  .sidebar nav a { flex-direction: column; gap: 2px; padding: 8px 4px; font-size: 0.75rem; white-space: nowrap; }
}

/* Surfaces */
.card { padding: 20px; border: 1px solid var(--card-border); border-radius: 20px; background: var(--card); box-shadow: var(--card-shadow); }
.card-summary { gap: 4px; border: 0; background: var(--summary); color: var(--on-primary); }
.list { gap: 0; padding-block: 6px; list-style: none; }
.list > * + * { border-top: 1px solid var(--divider); }
.row { display: flex; align-items: center; gap: 12px; padding: 14px 0; color: inherit; font-weight: 400; }
.row-text { display: grid; flex: 1; justify-items: start; gap: 2px; min-width: 0; }
.row > .icon { color: var(--text-secondary); }
.row-title { display: flex; flex-wrap: wrap; align-items: center; gap: 2px 8px; }
.row-wrap { flex-wrap: wrap; }
.row-wrap .row-text { flex-basis: 180px; }
.row-text .secondary { font-size: 0.8125rem; }
a.row:hover { text-decoration: none; }
a.row:hover strong { color: var(--link); }

/* Icons and tones */
.icon { flex: none; width: 20px; height: 20px; fill: none; stroke: currentcolor; stroke-width: 1.9; stroke-linecap: round; stroke-linejoin: round; }
.tile, .logo { display: grid; flex: none; place-items: center; width: 40px; height: 40px; border-radius: 13px; font-weight: 900; }
.avatar { border-radius: 50%; }
.logo { background: var(--summary); color: var(--on-primary); }
.logo-large { width: 64px; height: 64px; margin-bottom: 8px; border-radius: 20px; box-shadow: 0 8px 20px #0066b240; }
.logo-large .icon { width: 32px; height: 32px; }
.badge { display: inline-block; padding: 3px 10px; border-radius: 999px; font-size: 0.75rem; font-weight: 700; white-space: nowrap; }
.alert { display: flex; gap: 10px; padding: 12px 16px; border-radius: 16px; font-weight: 700; }
.tone-neutral { background: var(--neutral-fill); color: var(--neutral-text); }
.tone-info { background: var(--info-fill); color: var(--info-text); }
.tone-warning { background: var(--warning-fill); color: var(--warning-text); }
.tone-success { background: var(--success-fill); color: var(--success-text); }
.tone-danger { background: var(--danger-fill); color: var(--danger-text); }
.tone-accent { background: var(--accent-fill); color: var(--accent-text); }

/* Forms */
.field { display: grid; gap: 6px; }
.field-hint, .field-error { color: var(--text-secondary); font-size: 0.8125rem; }
.field-error { display: flex; gap: 6px; color: var(--danger-text); font-weight: 700; }
.field-error .icon { width: 16px; height: 18px; }
.code-input { font-size: 1.625rem; font-weight: 900; letter-spacing: 0.4em; text-align: center; }
.choice { display: flex; align-items: center; gap: 12px; min-height: 48px; padding: 8px 14px; border: 1px solid var(--divider); border-radius: 13px; font-size: inherit; cursor: pointer; }
.choice:has(:checked) { border-color: var(--link); background: var(--info-fill); }
.choice .secondary { font-weight: 400; }
.field legend { margin-bottom: 6px; }

.button { display: inline-flex; flex: none; align-items: center; justify-content: center; gap: 8px; max-width: 100%; min-height: 48px; padding: 8px 20px; border: 0; border-radius: 16px; background: var(--primary); color: var(--on-primary); font: inherit; font-weight: 700; cursor: pointer; }
.button:hover { filter: brightness(0.94); text-decoration: none; }
.button:active { filter: brightness(0.85); }
.button-secondary { background: var(--info-fill); color: var(--info-text); }
.button-danger { background: var(--danger-fill); color: var(--danger-text); }
.button-plain { padding-inline: 12px; background: none; color: var(--text-secondary); }
.button-small { min-height: 44px; padding-inline: 14px; border-radius: 13px; font-size: 0.8125rem; }
