/* The app's look for the public pages. Old in-app browsers lack grid and flex gaps. */
@import './record.css';

:root {
  color-scheme: dark;
  --page: #141414;
  --surface: #1c1c1e;
  --brand: #e31b1b;
  --accent: #f87171;
  --text: #fff;
  --muted: #9ca3af;
  --success: #4ade80;
  --warning: #fbbf24;
  --info: #60a5fa;
  --fill: rgba(255, 255, 255, 0.08);
  --line: rgba(255, 255, 255, 0.1);
  --outline: rgba(255, 255, 255, 0.4);
  --tint: rgba(227, 27, 27, 0.15);
  --mono: ui-monospace, Menlo, Consolas, monospace;
}
* {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}
body {
  max-width: 600px;
  margin: 0 auto;
  padding: 0 16px 32px;
  background: var(--page);
  color: var(--text);
  font:
    16px/1.5 -apple-system,
    system-ui,
    'PingFang SC',
    'Noto Sans CJK SC',
    sans-serif;
  overflow-wrap: anywhere;
  word-wrap: break-word;
}
p,
dl,
dd {
  margin: 0;
}
a {
  color: var(--accent);
}
:focus-visible,
input:focus-visible + span,
input:focus-visible + label {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}
header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-bottom: 12px;
  padding: 6px 0;
}
header a {
  flex: none;
  padding: 10px 0 10px 16px;
  color: var(--muted);
  text-decoration: none;
}
.maker {
  padding-left: 10px;
  border-left: 3px solid var(--brand);
  font-weight: 600;
  line-height: 1.25;
}
footer {
  margin-top: 24px;
  text-align: center;
}
.call {
  display: inline-block;
  padding: 10px 0;
  color: var(--muted);
  text-decoration: none;
}
.call b {
  color: var(--text);
  white-space: nowrap;
}
h1 {
  margin: 0 0 16px;
  font-size: 24px;
  line-height: 32px;
}
h2,
dt,
.label {
  font: 600 12px/24px var(--mono);
  letter-spacing: 1.2px;
  text-transform: uppercase;
}
h2 {
  display: flex;
  align-items: center;
  margin: 28px 0 4px;
  color: var(--accent);
}
h2::after {
  content: '';
  flex: 1;
  margin-left: 12px;
  border-top: 1px solid var(--line);
}
dt,
.label,
.hint,
time {
  color: var(--muted);
}
.mono {
  font-family: var(--mono);
}
.hint,
.error {
  margin-top: 6px;
  font-size: 14px;
}
.error {
  color: var(--accent);
}
.error:empty {
  display: none;
}
.typed {
  margin: 4px 0;
  white-space: pre-wrap;
}
.dead-end {
  padding: 64px 0;
  text-align: center;
}

.card {
  margin-bottom: 16px;
  padding: 16px;
  border: 1px solid;
  border-radius: 16px;
  background: var(--surface);
  border-color: rgba(255, 255, 255, 0.22) rgba(255, 255, 255, 0.06) rgba(0, 0, 0, 0.4);
  box-shadow: 0 2px 8px rgba(0, 0, 0, 0.3);
}
.card > h2:first-child {
  margin-top: 0;
}
.plate {
  display: inline-block;
  margin-bottom: 8px;
  padding: 4px 12px;
  border: 1.5px solid var(--outline);
  border-radius: 8px;
  font: 800 18px/28px var(--mono);
  letter-spacing: 2px;
}
.fact {
  display: flex;
  justify-content: space-between;
  padding: 6px 0;
}
.fact dt {
  flex: none;
  margin-right: 16px;
}
.fact dd {
  min-width: 0;
  text-align: right;
}
.badge {
  display: inline-block;
  padding: 0 10px;
  border-radius: 12px;
  background: var(--fill);
  font-size: 14px;
  line-height: 24px;
}
.in_warranty {
  color: var(--success);
}
.expired {
  color: var(--warning);
}
.notice {
  margin-bottom: 16px;
  padding: 12px 16px;
  border-left: 4px solid var(--warning);
  border-radius: 8px;
  background: var(--surface);
}
.notice.good {
  border-color: var(--success);
}
.notice.good p {
  color: var(--muted);
  font-size: 14px;
}
.notice.refusal {
  border-color: var(--accent);
  background: var(--tint);
}

fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
legend,
form > label {
  display: block;
  padding: 14px 0 6px;
  font-size: 14px;
  font-weight: 600;
}
[type='text'],
[type='tel'],
textarea {
  display: block;
  width: 100%;
  min-height: 48px;
  padding: 11px 12px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--fill);
  color: inherit;
  font: inherit;
}
textarea {
  resize: vertical;
}
[aria-invalid='true'] {
  border-color: var(--accent);
}
[type='submit'],
.button {
  display: block;
  width: 100%;
  margin-top: 24px;
  padding: 14px;
  border: 0;
  border-radius: 12px;
  background: var(--brand);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
[type='submit']:active,
[type='submit']:disabled {
  opacity: 0.75;
}

/* The real control lies invisible over its picture, so it keeps focus, keys and validation. */
.choice,
.add-photo,
.photo {
  position: relative;
  display: inline-block;
  vertical-align: top;
}
.choice input,
.scripted .add-photo input {
  position: absolute;
  top: 0;
  left: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}
.choice {
  margin: 0 8px 8px 0;
}
.choice span {
  display: block;
  padding: 9px 14px;
  border: 1px solid var(--outline);
  border-radius: 12px;
}
.choice input:checked + span {
  border-color: var(--accent);
  background: var(--tint);
  box-shadow: inset 0 0 0 1px var(--accent);
}
.thirds .choice {
  width: 32%;
  margin: 0 0 0 2%;
  text-align: center;
}
.thirds .choice:first-of-type {
  margin: 0;
}
.thirds span {
  min-height: 78px;
  padding: 8px 4px;
}
.thirds small {
  display: block;
  color: var(--muted);
  font-size: 12px;
  line-height: 16px;
}

.add-photo {
  margin-top: 8px;
  max-width: 100%;
}
.add-photo span {
  display: block;
}
.photo,
.scripted .add-photo {
  width: 88px;
  height: 88px;
  margin: 8px 8px 0 0;
  border-radius: 12px;
  background: var(--fill);
}
.scripted .add-photo {
  border: 1.5px dashed var(--outline);
  font-size: 12px;
  text-align: center;
}
.scripted .add-photo:focus-within {
  outline: 2px solid var(--text);
}
.scripted .add-photo span::before {
  content: '+';
  display: block;
  padding-top: 8px;
  font-size: 28px;
}
div.photo {
  font-size: 12px;
}
.photo img {
  display: block;
  overflow: hidden;
  width: 100%;
  height: 100%;
  border-radius: 12px;
  font-size: 12px;
  object-fit: cover;
}
.photo button {
  position: absolute;
  top: -8px;
  right: -8px;
  width: 44px;
  height: 44px;
  padding: 0;
  border: 9px solid transparent;
  border-radius: 22px;
  background: var(--page) padding-box;
  color: var(--text);
  font-size: 18px;
  line-height: 1;
  cursor: pointer;
}

.status {
  color: var(--info);
  font-size: 20px;
  font-weight: 700;
}
.stages {
  display: flex;
  margin: 8px 0 12px;
  color: var(--info);
}
.status.completed,
.stages.completed {
  color: var(--success);
}
.status.cancelled {
  color: var(--muted);
}
.stages i {
  flex: 1;
  height: 5px;
  margin-right: 3px;
  border-radius: 3px;
  background: var(--line);
}
.stages .reached {
  background: currentColor;
}
.timeline {
  margin: 12px 0 0 5px;
  padding: 0;
  list-style: none;
}
.timeline li {
  position: relative;
  padding: 0 0 20px 20px;
  border-left: 1px solid var(--line);
}
.timeline li:last-child {
  border-color: transparent;
}
.timeline li::before {
  content: '';
  position: absolute;
  top: 7px;
  left: -5px;
  width: 9px;
  height: 9px;
  border-radius: 5px;
  background: var(--muted);
}
.timeline li:first-child::before {
  background: var(--accent);
}
.timeline time {
  display: block;
  font-size: 14px;
}

/* Once a star is chosen, all are lit but those after it. */
.stars input {
  position: absolute;
  width: 48px;
  height: 44px;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}
.stars legend {
  padding-bottom: 0;
}
.stars label {
  display: inline-block;
  width: 48px;
  color: var(--warning);
  font-size: 32px;
  line-height: 44px;
  pointer-events: none;
}
.stars label::before {
  content: '★';
}
.stars input:invalid + label::before,
.stars input:checked + label ~ label::before {
  content: '☆';
  color: var(--muted);
}
.given {
  color: var(--warning);
  letter-spacing: 2px;
}
