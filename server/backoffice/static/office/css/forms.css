/* Controls */

:where(input:not([type="checkbox"], [type="radio"]), select, textarea, person-picker) {
  width: 100%;
  min-height: var(--control-height);
  padding: 9px 12px;
  border: 1px solid var(--input-border);
  border-radius: var(--radius);
  background-color: var(--surface);
}

:is(input:not([type="checkbox"], [type="radio"]), select, textarea):focus-visible {
  outline-offset: -1px;
}

:is(input, select, textarea):disabled {
  border-color: var(--divider);
  background-color: var(--background);
}

::placeholder {
  color: var(--text-secondary);
}

select {
  padding-right: 38px;
  background-image: url("../chevron.svg");
  background-position: right 14px center;
  background-repeat: no-repeat;
  background-size: 14px;
  text-overflow: ellipsis;
  appearance: none;
}

textarea {
  resize: vertical;
}

input[type="checkbox"],
input[type="radio"] {
  flex: none;
  width: 18px;
  height: 18px;
  margin: 0;
  vertical-align: middle;
  accent-color: var(--primary);
  cursor: pointer;
}

::file-selector-button {
  margin-right: 12px;
  padding: 4px 12px;
  border: 0;
  border-radius: var(--radius-small);
  background: var(--primary-tint);
  color: var(--primary);
  font: inherit;
  font-weight: 500;
}

[aria-invalid="true"],
person-picker:has([aria-invalid="true"]) {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.code-input {
  font-size: 1.5rem;
  letter-spacing: 0.2em;
  text-align: center;
  text-transform: uppercase;
}

/* Fields */

fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

legend {
  margin-bottom: 6px;
  padding: 0;
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 6px;
}

.field > label:not(.choice),
legend {
  font-size: 0.875rem;
  font-weight: 500;
}

.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(140px, 1fr));
  gap: 16px;
}

.field-error {
  color: var(--danger);
  font-size: 0.875rem;
}

.choices > div {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 20px;
}

.choice,
.choices label {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 28px;
  cursor: pointer;
}

/* Filters */

.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 12px;
}

.filter-control {
  display: flex;
  align-items: center;
  min-height: var(--control-height);
  border-radius: var(--radius);
  background: var(--surface);
}

.filter-control > :is(i, label) {
  padding-left: 14px;
  color: var(--text-secondary);
  white-space: nowrap;
}

.filter-control > :is(input, select, person-picker) {
  max-width: 260px;
  border-color: transparent;
}

.filter-control select {
  field-sizing: content;
  font-weight: 500;
}

.filter-control:has(:focus-visible) {
  outline: 2px solid var(--link);
}

.filter .filter-control :is(input, select, person-picker) {
  outline: none;
}

.filter-control input[type="checkbox"] {
  margin: 0 14px 0 10px;
}

.filter-search {
  flex: 1 1 170px;
  max-width: 300px;
  margin-left: auto;
}

.filter-search:first-child {
  margin-left: 0;
}

.page:has(.filters.htmx-request) #results {
  opacity: 0.6;
  transition: opacity 0.2s 0.2s;
}

/* Person picker */

person-picker {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
  max-height: 220px;
  padding-block: 6px;
  overflow-y: auto;
  cursor: text;
}

:where(person-picker:has(input:focus)) {
  outline: 2px solid var(--link);
  outline-offset: -1px;
}

person-picker input[role="combobox"] {
  flex: 1 1 60px;
  width: 130px;
  min-height: 28px;
  padding: 0;
  border: 0;
  border-radius: 0;
  outline: none;
}

person-picker:not([data-multiple]) {
  flex-wrap: nowrap;
}

person-picker:not([data-multiple]):has(.picker-token) input[role="combobox"] {
  flex: 1 0 24px;
  width: 24px;
}

person-picker:not([data-multiple]) input[role="combobox"]:not(:placeholder-shown) {
  min-width: 100px;
}

person-picker:not([data-multiple]):has(.picker-token) ::placeholder {
  color: transparent;
}

.picker-tokens {
  display: contents;
}

.picker-token {
  min-width: 0;
}

.picker-token button {
  display: flex;
  align-items: center;
  gap: 8px;
  min-width: 0;
}

.picker-token [data-name] {
  overflow: hidden;
  text-overflow: ellipsis;
}

.picker-options {
  inset: auto;
  min-width: 280px;
  max-height: min(320px, var(--available-height) - 12px);
  margin: 4px 0 0;
  padding: 6px;
  border: 0;
  border-radius: var(--radius);
  color: inherit;
  box-shadow: var(--shadow);
}

.picker-options [role="option"] {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 6px 8px;
  border-radius: var(--radius-small);
  cursor: pointer;
}

.picker-options :is([aria-selected], [data-id]:hover) {
  background: var(--background);
}

.picker-options [aria-disabled] {
  color: var(--text-secondary);
  cursor: default;
}
