:root {
  --brand: #315cfd;
  --deep: #1e3fbf;
  --tint: #e7ecff;
  --page: #f1f3f6;
  --well: #eceff5;
  --border: #dce0ea;
  --text: #0b0e14;
  --secondary: #4a5163;
  --top: 64px;
  color: var(--text);
  background: var(--page);
  font:
    15px/1.45 Pretendard,
    'Apple SD Gothic Neo',
    'Malgun Gothic',
    'Noto Sans CJK KR',
    system-ui,
    sans-serif;
  word-break: keep-all;
  overflow-wrap: anywhere;
}
* {
  box-sizing: border-box;
  margin: 0;
}
:focus-visible {
  outline: 3px solid var(--brand);
  outline-offset: 2px;
}
h1 {
  font-size: 1.25rem;
}
h2 {
  font-size: 1.13rem;
}
h3 {
  font-size: 1rem;
}
a {
  display: inline-flex;
  align-items: center;
  min-height: 48px;
  color: var(--deep);
  font-weight: 600;
}
button,
input,
select {
  min-height: 48px;
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: #fff;
  color: inherit;
  font: inherit;
}
input,
select {
  width: 100%;
}
label {
  display: grid;
  gap: 4px;
  color: var(--secondary);
}
form {
  display: grid;
  gap: 12px;
}
button {
  flex: none;
  font-weight: 600;
  cursor: pointer;
}
button:hover {
  background: var(--well);
}
button:disabled {
  opacity: 0.6;
  cursor: default;
}
button[aria-pressed='true'] {
  border-color: var(--deep);
  background: var(--tint);
  color: var(--deep);
}
button.primary {
  border-color: var(--deep);
  background: var(--deep);
  color: #fff;
}

.top {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 12px;
  min-height: var(--top);
  padding: 7px 24px;
  border-bottom: 1px solid var(--border);
  background: #fff;
}
.top nav {
  display: flex;
  flex-wrap: wrap;
  gap: 0 20px;
  margin-left: auto;
}
.top a {
  text-decoration: none;
}
main {
  display: grid;
  grid-template-columns: 410px minmax(0, 1fr);
  align-items: start;
  gap: 24px;
  max-width: 1560px;
  margin: auto;
  padding: 20px 24px;
}
.phone {
  position: sticky;
  top: 20px;
  height: clamp(560px, 100vh - var(--top) - 40px, 864px);
  padding: 10px;
  border-radius: 40px;
  background: var(--text);
}
.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
  border-radius: 30px;
  background: var(--page);
}
.desk {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  align-items: start;
  gap: 16px;
}
.wide {
  grid-column: 1 / -1;
}
.column,
.panel {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}
.panel {
  gap: 12px;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: #fff;
}

.steps {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(200px, 1fr));
  gap: 12px 20px;
  padding: 16px 20px;
  border-radius: 20px;
  background: linear-gradient(135deg, var(--brand), var(--deep));
  color: #fff;
  counter-reset: step;
}
.steps li {
  display: flex;
  gap: 10px;
}
.steps li::before {
  flex: none;
  width: 24px;
  height: 24px;
  border-radius: 50%;
  background: #fff;
  color: var(--deep);
  font-weight: 700;
  line-height: 24px;
  text-align: center;
  content: counter(step);
  counter-increment: step;
}
.hint,
.empty {
  color: var(--secondary);
  font-size: 0.87rem;
}
.empty {
  margin: auto;
  text-align: center;
}
.error {
  padding: 12px 16px;
  border-radius: 12px;
  background: #fce8e8;
  color: #c4262c;
}
.figure {
  font-size: 1.13rem;
  font-weight: 600;
}
.tag {
  padding: 2px 8px;
  border-radius: 99px;
  font-size: 0.8rem;
  font-weight: 600;
  white-space: nowrap;
}
.tag.warning {
  background: #fff3dc;
  color: #7a4a00;
}
.tag.success {
  background: #e7f8ef;
  color: #08784a;
}
.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.choices .tag {
  margin-left: 6px;
}
.rows {
  padding: 0;
  list-style: none;
}
.rows li {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 6px 0;
}
.rows li + li {
  border-top: 1px solid var(--well);
}
.rows a {
  flex: none;
}
.rows .choices {
  justify-content: end;
}
.copyable {
  position: relative;
  border-color: transparent;
  background: var(--well);
  font-variant-numeric: tabular-nums;
  cursor: copy;
}
.copyable span:not(:empty) {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  border-radius: inherit;
  background: var(--tint);
  color: var(--deep);
  font-size: 0.87rem;
}

/* A fixed height, so that nothing below moves when a message arrives. */
.inbox {
  display: flex;
  flex-direction: column;
  gap: 8px;
  height: 176px;
  overflow-y: auto;
  padding: 8px;
  border-radius: 16px;
  background: var(--page);
}
.bubble {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 10px 12px;
  border-radius: 4px 14px 14px;
  background: #fff;
  font-size: 0.87rem;
}
.bubble .copyable {
  font-size: 1.25rem;
}
.bubble:first-child .copyable {
  background: var(--tint);
  color: var(--deep);
}
.stall {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}
.stall img {
  border: 1px solid var(--border);
  border-radius: 12px;
}
.stall > div {
  display: grid;
  flex: 1 1 130px;
  gap: 6px;
}
.stall .copyable {
  font-size: 1.25rem;
}

@media (max-width: 1180px) {
  .desk {
    grid-template-columns: minmax(0, 1fr);
  }
}
@media (max-width: 800px) {
  main {
    grid-template-columns: minmax(0, 1fr);
    padding: 12px;
  }
  .phone {
    position: static;
    width: min(100%, 410px);
    margin: auto;
  }
}
/* On a phone, a drawn phone would leave the app too narrow. */
@media (max-width: 440px) {
  .top {
    padding-inline: 12px;
  }
  .phone {
    width: auto;
    margin: -12px -12px 0;
    padding: 0;
    border-bottom: 1px solid var(--border);
    border-radius: 0;
  }
  .phone iframe {
    border-radius: 0;
  }
}
