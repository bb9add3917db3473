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
.subtitle {
  margin-top: -8px;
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
.outcome {
  padding: 32px 24px 24px;
  text-align: center;
}
.outcome h1 {
  font-size: 22px;
  line-height: 28px;
}
.outcome svg {
  width: 80px;
  margin: 0 auto 8px;
  border-radius: 50%;
  background: var(--brand-subtle);
  fill: none;
  stroke: var(--brand);
  stroke-width: 2.5;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.outcome .failure-icon {
  background: var(--danger-subtle);
  stroke: var(--danger);
}
.outcome .button {
  margin-top: 12px;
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
.field input[readonly] {
  border-color: transparent;
  background: var(--canvas);
  color: var(--foreground-muted);
}
.field + .hint {
  margin-top: -6px;
}
:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: 1px;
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
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  margin: -16px;
  padding: 16px 20px 16px 16px;
  font-weight: 700;
  cursor: pointer;
}
summary::-webkit-details-marker {
  display: none;
}
summary::after {
  content: "";
  flex: none;
  width: 9px;
  height: 9px;
  border: solid var(--foreground-muted);
  border-width: 0 2px 2px 0;
  transform: translateY(-2px) rotate(45deg);
}
[open] > summary::after {
  transform: translateY(2px) rotate(225deg);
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
