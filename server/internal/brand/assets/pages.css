@font-face {
  font-family: Figtree;
  src: url(Figtree_400Regular.ttf);
}
@font-face {
  font-family: Figtree;
  font-weight: 700;
  src: url(Figtree_700Bold.ttf);
}
:root {
  color-scheme: light dark;
  --canvas: #f5f4f0;
  --surface: #ffffff;
  --border: #e2e0d9;
  --foreground: #18211e;
  --foreground-muted: #5c6662;
  --brand: #0f6b57;
  --brand-subtle: #e1f1eb;
  --on-brand: #ffffff;
  --danger: #b3261e;
  --danger-subtle: #fce8e5;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    --canvas: #101413;
    --surface: #1a201e;
    --border: #303936;
    --foreground: #eff3f1;
    --foreground-muted: #a3afaa;
    --brand: #5fd0b0;
    --brand-subtle: #15352d;
    --on-brand: #06251d;
    --danger: #ff9e94;
    --danger-subtle: #42201d;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 640px;
  margin: 0 auto;
  padding: 24px 16px 48px;
  background: var(--canvas);
  color: var(--foreground);
  font:
    16px/22px Figtree,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 24px;
  font-size: 22px;
  font-weight: 700;
}
main,
form,
.card,
.columns,
.stack {
  display: grid;
  gap: 12px;
}
h1 {
  font-size: 28px;
  line-height: 34px;
}
h2 {
  font-size: 18px;
  line-height: 24px;
}
.muted,
.hint,
.caption {
  color: var(--foreground-muted);
}
.hint,
.caption {
  font-size: 14px;
  line-height: 20px;
}
.user-text {
  white-space: pre-line;
}
.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
.error,
.success {
  padding: 12px 16px;
  border-radius: 12px;
}
.success {
  background: var(--brand-subtle);
  color: var(--brand);
}
.error {
  background: var(--danger-subtle);
  color: var(--danger);
}
.field {
  display: grid;
  gap: 6px;
  font-size: 14px;
  font-weight: 700;
}
.field input,
.field textarea {
  min-height: 50px;
  padding: 13px 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font:
    16px/22px Figtree,
    system-ui,
    sans-serif;
}
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
legend {
  padding: 0;
}
summary {
  margin: -16px;
  padding: 16px;
  font-weight: 700;
  cursor: pointer;
}
details.card {
  display: block;
}
details > form {
  margin-top: 16px;
}
.line {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 10px 0;
  border-bottom: 1px solid var(--border);
}
.line:first-child {
  padding-top: 0;
}
.line input {
  flex: none;
  width: 22px;
  height: 22px;
  accent-color: var(--brand);
}
.line-text {
  display: grid;
  flex: 1;
}
.quantity {
  font-weight: 700;
  white-space: nowrap;
}
table {
  border-collapse: collapse;
}
th,
td {
  padding: 10px 0 10px 16px;
  text-align: center;
  overflow-wrap: normal;
}
th {
  padding-top: 0;
  color: var(--foreground-muted);
  font-size: 14px;
}
td {
  border-top: 1px solid var(--border);
}
tr > :first-child {
  width: 100%;
  padding-left: 0;
  text-align: left;
  overflow-wrap: anywhere;
}
.tick-box {
  display: inline-block;
  width: 22px;
  height: 22px;
  border: 1.5px solid var(--foreground-muted);
  border-radius: 6px;
  vertical-align: middle;
}
.address-label p {
  font-size: 20px;
  line-height: 28px;
}
.button {
  min-height: 50px;
  padding: 14px 20px;
  border: 0;
  border-radius: 12px;
  background: var(--brand);
  color: var(--on-brand);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button.secondary {
  background: var(--brand-subtle);
  color: var(--brand);
}
.button.danger {
  background: var(--danger-subtle);
  color: var(--danger);
}
.button:active {
  opacity: 0.7;
}
@media screen and (min-width: 860px) {
  body:has(.columns) {
    max-width: 960px;
  }
  .columns {
    grid-template-columns: 320px 1fr;
    align-items: start;
  }
}
@media print {
  :root {
    color-scheme: light;
  }
  body {
    max-width: none;
    background: none;
  }
  .button {
    display: none;
  }
  tr {
    break-inside: avoid;
  }
}
