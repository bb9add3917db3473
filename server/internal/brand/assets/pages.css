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
.card {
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
.muted {
  color: var(--foreground-muted);
}
.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
.error {
  padding: 12px 16px;
  border-radius: 12px;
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
.choice {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
}
.choice input {
  flex: none;
  width: 22px;
  height: 22px;
  accent-color: var(--brand);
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
