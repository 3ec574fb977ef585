:root {
  color-scheme: light dark;
  --primary: light-dark(#0066b2, #6db9f7);
  --secondary-text: light-dark(#5d6675, #a6b0bf);
  --divider: light-dark(#d5dae1, #313c4b);
}

body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 24px;
  margin: 16px;
  font: 14px/1.35 system-ui, sans-serif;
  color: light-dark(#181b1f, #f2f4f7);
  background: light-dark(#dfe5ec, #080c12);
}

#phone {
  width: 390px;
  height: clamp(568px, 100vh - 52px, 844px);
  border: 10px solid #2b3240;
  border-radius: 36px;
  background: light-dark(#eff3f6, #10161f);
}

#panel {
  display: grid;
  flex: 1 1 300px;
  max-width: 696px;
  grid-template-columns: repeat(auto-fit, minmax(300px, 1fr));
  column-gap: 16px;
}

section {
  margin-bottom: 16px;
  padding: 16px;
  border-radius: 16px;
  background: light-dark(#fff, #1c2531);
}

h2 {
  margin: 0 0 4px;
  font-size: 15px;
}

p,
small {
  display: block;
  margin: 0;
  font-size: 12px;
  color: var(--secondary-text);
}

button,
select,
input {
  padding: 5px 10px;
  border: 1px solid var(--divider);
  border-radius: 8px;
  font: inherit;
  color: inherit;
  background: light-dark(#fff, #1c2531);
  accent-color: var(--primary);
}

button {
  flex-shrink: 0;
  cursor: pointer;
}

button:active {
  opacity: 0.5;
}

section > button {
  margin-top: 10px;
}

form input {
  flex: 1;
}

.link {
  padding: 0;
  border: 0;
  text-align: left;
  color: var(--primary);
}

.row {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 12px;
  min-height: 40px;
  overflow-wrap: anywhere;
}

.code {
  font-size: 32px;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}
