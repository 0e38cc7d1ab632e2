@font-face {
  font-family: Inter;
  font-weight: 500;
  font-display: swap;
  src: url(/fonts/Inter-Medium-subset.woff2);
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url(/fonts/Inter-Bold-subset.woff2);
}
:root {
  --brand: #15803d;
  --on-brand: #fff;
  --tint: #e3f4e8;
  --on-tint: #146c35;
  --text: #111813;
  --heading: #233a68;
  --subtle: #5b6b62;
  --canvas: #f6f8f6;
  --card: #fff;
  --field: #f0f4f2;
  --outline: #e3e9e5;
  --danger: #b42332;
  --danger-tint: #fde8ea;
  --warning: #92400e;
  --warning-tint: #fef3c7;
}
@media (prefers-color-scheme: dark) {
  :root {
    --brand: #3ddc7f;
    --on-brand: #111813;
    --tint: #16301f;
    --on-tint: #7ee8a6;
    --text: #eef3ef;
    --heading: #dbe5fb;
    --subtle: #a3b2a9;
    --canvas: #0c110e;
    --card: #161e19;
    --field: #1f2923;
    --outline: #2a362f;
    --danger: #ff9aa4;
    --danger-tint: #3a171b;
    --warning: #fbcf6b;
    --warning-tint: #372a0d;
  }
}
* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}
body {
  max-width: 28rem;
  margin: auto;
  padding: 32px 16px;
  background: var(--canvas);
  color: var(--text);
  font:
    500 0.875rem/1.4 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main,
form,
.stack {
  display: grid;
  gap: 12px;
}
input,
button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}
.icon {
  flex: none;
  width: 22px;
  fill: currentColor;
}
.card {
  padding: 16px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--card);
}
.merchant,
.notice {
  display: grid;
  justify-items: center;
  gap: 4px;
  text-align: center;
  text-wrap: balance;
}
.merchant h1 {
  font-size: 1rem;
}
.badge {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  margin-bottom: 4px;
  border-radius: 50%;
  background: var(--text);
  color: var(--canvas);
}
.amount {
  font-size: 2rem;
  font-weight: 700;
  line-height: 1.15;
  letter-spacing: -0.02em;
}
.amount.long {
  font-size: 1.5rem;
}
.amount small {
  color: var(--subtle);
  font-size: 0.6em;
}
.caption,
.hint,
.notice p,
.note,
dt,
footer {
  color: var(--subtle);
}
.caption a {
  margin: -14px -10px;
  padding: 14px 10px;
  color: var(--brand);
  font-weight: 700;
}
.notice {
  padding: 24px 16px;
}
.notice:only-child {
  margin-top: 12vh;
}
.notice :is(h1, h2) {
  color: var(--heading);
  font-size: 1.25rem;
}
.notice .badge {
  width: 60px;
  height: 60px;
  background: var(--field);
  color: var(--subtle);
}
.notice .icon {
  width: 30px;
}
.notice .brand {
  background: var(--tint);
  color: var(--on-tint);
}
.notice .warning {
  background: var(--warning-tint);
  color: var(--warning);
}
.notice .danger,
.alert {
  background: var(--danger-tint);
  color: var(--danger);
}
.alert {
  padding: 12px 16px;
  border-radius: 12px;
}
.rows,
.instructions {
  display: grid;
  gap: 10px;
}
.rows div,
.instructions dd {
  display: flex;
  justify-content: space-between;
  gap: 16px;
}
.rows dd {
  flex: none;
  font-weight: 700;
}
.rows + * {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--outline);
}
.note {
  white-space: pre-line;
}
.instructions dd {
  align-items: center;
  font-size: 1.0625rem;
  font-weight: 700;
}
.instructions button {
  flex: none;
  margin: -12px -12px -12px 0;
  padding: 13px 12px;
  color: var(--brand);
  font-size: 0.875rem;
  cursor: pointer;
}
.label {
  display: block;
  margin-bottom: 6px;
  padding: 0;
  color: var(--subtle);
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.input,
.method,
.button {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 50px;
  padding: 0 12px;
  border: 1px solid transparent;
  border-radius: 10px;
  font-size: 1rem;
}
.input {
  background: var(--field);
}
.input input {
  flex: 1;
  align-self: stretch;
  outline: 0;
}
.input .icon,
.method .icon,
::placeholder {
  color: var(--subtle);
}
.input:focus-within {
  border-color: var(--brand);
  outline: 1px solid var(--brand);
}
.input.invalid {
  border-color: var(--danger);
  outline-color: var(--danger);
}
.hint,
.error {
  margin-top: 6px;
}
.error {
  color: var(--danger);
}
fieldset {
  display: grid;
  gap: 8px;
  padding: 0;
  border: 0;
}
.method {
  border-color: var(--outline);
  cursor: pointer;
}
.method span {
  flex: 1;
}
.method input {
  width: 20px;
  height: 20px;
  accent-color: var(--brand);
}
.method:has(:checked) {
  border-color: var(--brand);
  background: var(--tint);
  font-weight: 700;
}
.button {
  justify-content: center;
  min-height: 54px;
  border-radius: 12px;
  background: var(--tint);
  color: var(--on-tint);
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
.button.primary {
  background: var(--brand);
  color: var(--on-brand);
}
.button:active {
  opacity: 0.8;
}
footer {
  display: flex;
  justify-content: center;
  gap: 6px;
  margin-top: 16px;
}
footer svg {
  width: 18px;
}
