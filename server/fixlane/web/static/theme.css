/* The app's design tokens, and the styles of plain elements. */

@font-face { font-family: Lato; font-weight: 400; font-display: swap; src: url("fonts/Lato_400Regular.ttf"); }
@font-face { font-family: Lato; font-weight: 700; font-display: swap; src: url("fonts/Lato_700Bold.ttf"); }
@font-face { font-family: Lato; font-weight: 900; font-display: swap; src: url("fonts/Lato_900Black.ttf"); }

:root {
  --primary: #0066b2;
  --on-primary: #fff;
  --link: #0066b2;
  --summary: linear-gradient(135deg, #0b78cc, #0066b2, #014a82);
  --page: linear-gradient(#e2e9f2, #eff3f6 20%, #f5f6f8 40%, #edf4ec);
  --glow: #0066b214;
  --card: #fffc;
  --card-border: #fff;
  --card-shadow: 0 1px 2px #1018280d, 0 6px 18px #1018280d;
  --field: #fff;
  --outline: #8a94a3;
  --divider: #e4e7ec;
  --text: #181b1f;
  --text-secondary: #5d6675;
  --neutral-fill: #f1f3f5;
  --neutral-text: #475467;
  --info-fill: #e6f4ff;
  --info-text: #0066b2;
  --warning-fill: #fef3c7;
  --warning-text: #92400e;
  --success-fill: #dcfce7;
  --success-text: #166534;
  --danger-fill: #fff2f0;
  --danger-text: #cf1322;
  --accent-fill: #f1ecfe;
  --accent-text: #5b35b5;
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary: #0b72c4;
    --link: #7cc0ff;
    --page: linear-gradient(#111a26, #0f151d 20%, #0e1217 40%, #0e1512);
    --glow: #0b78cc1f;
    --card: #1a212bdd;
    --card-border: #28313d;
    --card-shadow: 0 1px 2px #0004, 0 6px 18px #0003;
    --field: #11171f;
    --outline: #6f7b8b;
    --divider: #2c3542;
    --text: #f1f4f8;
    --text-secondary: #a5afbd;
    --neutral-fill: #28313d;
    --neutral-text: #c6ceda;
    --info-fill: #12304b;
    --info-text: #8cc8ff;
    --warning-fill: #3d2e0d;
    --warning-text: #fbd27a;
    --success-fill: #12351f;
    --success-text: #86e3a5;
    --danger-fill: #401a1c;
    --danger-text: #ff9c96;
    --accent-fill: #2c2250;
    --accent-text: #c6b3ff;
  }
}

*, ::before, ::after { box-sizing: border-box; }

body {
  min-height: 100vh;
  margin: 0;
  background: radial-gradient(40% 40% at 100% 30%, var(--glow), transparent), var(--page);
  color: var(--text);
  font: 400 0.9375rem/1.45 Lato, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

h1, h2, h3, p, dl, dd, ul, ol { margin: 0; }
h1 { font-size: 1.625rem; font-weight: 900; line-height: 1.2; }
h2 { font-size: 1.0625rem; font-weight: 900; }
h3 { font-size: 0.9375rem; font-weight: 900; }
a { color: var(--link); font-weight: 700; text-decoration: none; }
a:hover { text-decoration: underline; }
:focus-visible { outline: 2px solid var(--link); outline-offset: 2px; }

label, legend { padding: 0; font-size: 0.8125rem; font-weight: 700; }
fieldset { min-width: 0; margin: 0; padding: 0; border: 0; }

input, select, textarea {
  width: 100%;
  min-height: 48px;
  padding: 10px 14px;
  border: 1px solid var(--outline);
  border-radius: 13px;
  background: var(--field);
  color: inherit;
  font: inherit;
  font-size: 1rem;
}

select { padding-inline-end: 36px; appearance: none; background: var(--field) url("chevron-down.svg") no-repeat right 12px center / 18px; text-overflow: ellipsis; }
[type="checkbox"], [type="radio"] { flex: none; width: 20px; min-height: 20px; margin: 0; accent-color: var(--primary); }
[readonly] { border-color: var(--divider); background: var(--neutral-fill); }
[aria-invalid="true"] { border-color: var(--danger-text); }

table { width: 100%; border-collapse: collapse; }
th, td { padding: 10px 8px; text-align: start; vertical-align: top; overflow-wrap: break-word; }
th { color: var(--text-secondary); font-size: 0.75rem; }
td { border-top: 1px solid var(--divider); }
