/* The palette differs from Lontar's, so that the page reads as another company's. */
:root {
  color-scheme: light dark;
  --background: #f4f4fa;
  --surface: #ffffff;
  --border: #e1e1ee;
  --control-border: #7d7c96;
  --text: #1a1836;
  --text-secondary: #5a5875;
  --header: #3b2fa8;
  --primary: #4a3cc9;
  --on-primary: #ffffff;
  --danger: #b91c1c;
  --notice: #7a4300;
  --notice-fill: #fcf0cf;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #100f1f;
    --surface: #1b1a32;
    --border: #302e52;
    --control-border: #77759a;
    --text: #f5f4ff;
    --text-secondary: #aeacc9;
    --header: #2b2380;
    --primary: #b3aaff;
    --on-primary: #171244;
    --danger: #fca5a5;
    --notice: #fbbf24;
    --notice-fill: #33290f;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.45 system-ui,
    sans-serif;
}
header {
  padding: 20px 16px 72px;
  background: var(--header);
  color: #ffffff;
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  max-width: 388px;
  margin: auto;
  font-weight: 700;
}
.badge {
  margin-left: auto;
  padding: 4px 10px;
  border-radius: 6px;
  background: #fcd34d;
  color: #2a2108;
  font-size: 0.75rem;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
  width: 100%;
  max-width: 420px;
  margin: -52px auto 0;
  padding: 0 16px max(20px, env(safe-area-inset-bottom));
}
.card {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
}
h1 {
  font-size: 1.125rem;
}
.amount {
  font-size: 2.25rem;
  font-weight: 700;
  letter-spacing: -0.02em;
}
.explanation {
  margin-top: 8px;
  color: var(--text-secondary);
}
dl {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: baseline;
  gap: 12px 16px;
  margin-top: 16px;
  padding-top: 16px;
  border-top: 1px dashed var(--control-border);
  font-size: 0.875rem;
}
dt {
  color: var(--text-secondary);
}
dd {
  font-weight: 600;
  text-align: right;
  overflow-wrap: anywhere;
}
code {
  font:
    0.75rem ui-monospace,
    monospace;
}
.notice {
  padding: 12px 16px;
  border-radius: 10px;
  background: var(--notice-fill);
  color: var(--notice);
  font-size: 0.875rem;
}
fieldset {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
  margin-top: auto;
  padding: 0;
  border: 0;
}
button {
  min-height: 52px;
  border: 1px solid var(--control-border);
  border-radius: 10px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
button:active,
button:disabled {
  opacity: 0.6;
}
button:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}
.primary {
  grid-column: span 2;
  border: 0;
  background: var(--primary);
  color: var(--on-primary);
}
.danger {
  color: var(--danger);
}
#error {
  grid-column: span 2;
  font-size: 0.875rem;
  text-align: center;
}
