.stack,
.card {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.card {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--card);
}

.row,
.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}

.inline {
  align-items: end;
}

.inline .field:first-child {
  flex: 1 1 16rem;
}

.heading {
  justify-content: space-between;
}

.hint {
  max-width: 48rem;
  color: var(--secondary);
}

.empty {
  padding: 24px 0;
  color: var(--secondary);
  text-align: center;
}

.button,
::file-selector-button {
  min-height: 48px;
  padding: 8px 20px;
  border: 0;
  border-radius: 16px;
  background: var(--tint);
  color: var(--deep);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.button.primary {
  background: var(--deep);
  color: var(--card);
}

.button:hover {
  filter: brightness(0.95);
}

.button:active,
.button:disabled {
  opacity: 0.55;
}

.button:disabled {
  cursor: default;
}

.field {
  display: grid;
  gap: 4px;
  max-width: 30rem;
}

.field label {
  font-weight: 600;
}

.field .hint {
  font-size: 0.8125rem;
}

.field :is(input:not([type='file']), select, textarea) {
  width: 100%;
  min-height: 48px;
  padding: 8px 12px;
  border: 1px solid var(--faint);
  border-radius: 12px;
  background: var(--card);
}

.field [type='file'] {
  width: 100%;
}

::file-selector-button {
  margin-right: 12px;
}

.field :focus-visible {
  outline-offset: -1px;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
}

.checkbox input {
  flex: none;
  width: 24px;
  height: 24px;
}

.notice {
  padding: 12px 16px;
  border-radius: 12px;
}

.badge {
  padding: 3px 10px;
  border-radius: 12px;
  font-size: 0.8125rem;
  font-weight: 600;
  display: inline-block;
}

.info {
  background: var(--tint);
  color: var(--deep);
}

.success {
  background: var(--green-tint);
  color: var(--green-text);
}

.warning {
  background: var(--amber-tint);
  color: var(--amber-text);
}

.danger {
  background: var(--red-tint);
  color: var(--red-text);
}

.neutral {
  background: var(--well);
  color: var(--secondary);
}

.facts {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(13rem, 1fr));
  gap: 16px;
}

.facts dt,
th {
  color: var(--secondary);
  font-size: 0.8125rem;
  font-weight: 400;
}

.facts dd {
  font-size: 1.0625rem;
  font-weight: 600;
}

.table {
  overflow-x: auto;
}

table {
  width: 100%;
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;
}

th,
td {
  padding: 10px 12px;
  text-align: left;
  white-space: nowrap;
}

td {
  border-top: 1px solid var(--border);
}

td .row {
  flex-wrap: nowrap;
}

td > a {
  display: inline-flex;
  align-items: center;
  min-height: 48px;
  margin: -10px 0;
}

.figure {
  text-align: right;
}

td.prose {
  min-width: 11rem;
  white-space: normal;
}

dialog {
  width: min(30rem, 100% - 32px);
  margin: auto;
  padding: 24px;
  border: 0;
  border-radius: 24px;
  color: inherit;
  text-align: left;
  white-space: normal;
}

dialog::backdrop {
  background: rgb(11 14 20 / 50%);
}

dialog > h2 {
  margin-bottom: 16px;
}

dialog form > .row:last-child {
  justify-content: end;
}

td small {
  display: block;
}
