/* Cards and tiles */

.card {
  min-width: 0;
  padding: 16px;
  border-radius: var(--radius);
  background: var(--surface);
}

.stat-tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
  gap: 16px;
}

.stat-tile {
  position: relative;
  display: flex;
  flex-direction: column;
  color: var(--text-secondary);
}

.stat-tile:has(a):hover {
  box-shadow: 0 0 0 1px var(--link);
}

.stat-tile a {
  color: inherit;
  font-weight: 400;
  text-decoration: none;
}

.stat-value {
  font-size: clamp(1.5rem, 2.3vw, 2rem);
  line-height: 1.2;
}

:where(.stat-value) {
  color: var(--text);
}

.stretched-link::after {
  position: absolute;
  inset: 0;
  content: "";
}

.icon-tile,
.avatar {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: var(--radius-small);
  font-size: 1.0625rem;
}

.avatar {
  width: 38px;
  height: 38px;
  border-radius: 50%;
  background: var(--primary-tint);
  color: var(--primary);
  font-size: 0.875rem;
  font-weight: 700;
}

.chip {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  padding: 4px 8px;
  border-radius: var(--radius-small);
  font-size: 0.875rem;
  font-weight: 500;
  white-space: nowrap;
}

.chip i {
  font-size: 0.75rem;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 6px;
}

body:not([data-live-status="connected"]) .live-status-connected,
body:not([data-live-status="disconnected"]) .live-status-disconnected {
  display: none;
}

.notice {
  display: flex;
  align-items: baseline;
  gap: 10px;
  padding: 12px 16px;
  border-radius: var(--radius);
}

.notice a:not(.button) {
  color: inherit;
  text-decoration: underline;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 6px;
  max-width: 460px;
  margin: auto;
  padding: 32px 16px;
  text-align: center;
}

.empty-state .icon-tile {
  width: 64px;
  height: 64px;
  margin-bottom: 10px;
  border-radius: var(--radius-large);
  font-size: 1.625rem;
}

.empty-state .button {
  margin-top: 12px;
}

.empty-state-title {
  font-size: 1.125rem;
  font-weight: 500;
}

progress {
  display: block;
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--background);
  appearance: none;
}

:where(progress) {
  color: var(--success);
}

progress::-webkit-progress-bar {
  background: none;
}

progress::-webkit-progress-value {
  border-radius: 4px;
  background: currentColor;
}

progress::-moz-progress-bar {
  border-radius: 4px;
  background: currentColor;
}

/* Buttons */

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--control-height);
  padding: 0 16px;
  border: 1.5px solid var(--primary);
  border-radius: var(--radius);
  background: var(--surface);
  color: var(--primary);
  font-weight: 500;
  text-decoration: none;
  white-space: nowrap;
}

.button:hover {
  background: var(--primary-tint);
  text-decoration: none;
}

.button.primary {
  background: var(--primary);
  color: var(--surface);
}

.button.primary:hover {
  background: var(--primary-dark);
}

.button.danger {
  border-color: var(--danger);
  color: var(--danger);
}

.button.danger:hover {
  background: var(--danger-tint);
}

.button.small {
  min-height: 34px;
  padding: 0 12px;
  border-radius: var(--radius-small);
  font-size: 0.875rem;
}

.button.large {
  min-height: 52px;
  font-size: 1rem;
}

.button:active,
.icon-button:active {
  translate: 0 1px;
}

button:disabled,
button.htmx-request,
form.htmx-request .button {
  cursor: default;
  opacity: 0.5;
  pointer-events: none;
}

.link-button {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  min-height: 24px;
  font-weight: 500;
  white-space: nowrap;
}

:where(.link-button) {
  color: var(--link);
}

.link-button:hover {
  text-decoration: underline;
}

.icon-button {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: var(--radius-small);
  color: var(--link);
}

.icon-button:hover {
  background: var(--primary-tint);
  text-decoration: none;
}

.segmented {
  display: inline-flex;
  flex-wrap: wrap;
  align-self: start;
  padding: 4px;
  border-radius: var(--radius);
  background: var(--divider);
}

.segmented > * {
  position: relative;
  display: grid;
  place-items: center;
  min-width: 72px;
  min-height: 36px;
  padding: 0 16px;
  border-radius: var(--radius-small);
  color: var(--text);
  font-weight: 500;
  text-decoration: none;
  cursor: pointer;
}

.segmented > :hover {
  background: var(--background);
  text-decoration: none;
}

.segmented > [aria-current],
.segmented > :has(:checked) {
  background: var(--primary);
  color: var(--surface);
}

.segmented > :has(:focus-visible) {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}

.segmented input[type="radio"] {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
}

/* Lists and tables */

.rows {
  margin: 0;
  padding: 0;
  list-style: none;
}

.card.rows {
  padding: 0 16px;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 0;
}

.row + .row {
  border-top: 1px solid var(--divider);
}

.row-text {
  display: grid;
  flex: 1;
  justify-items: start;
  min-width: 0;
}

.row-title {
  color: var(--text);
  font-weight: 500;
}

.row .row-text {
  overflow-wrap: anywhere;
}

.person {
  display: flex;
  align-items: center;
  gap: 12px;
}

.details {
  display: grid;
  grid-template-columns: minmax(110px, max-content) minmax(0, 1fr);
  align-items: baseline;
  gap: 10px 24px;
}

.details dt {
  color: var(--text-secondary);
}

.table-card {
  position: relative;
  padding: 0 12px 4px;
  overflow-x: auto;
}

table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  padding: 10px 8px;
  font-weight: 400;
  text-align: left;
}

thead th {
  padding-block: 13px 10px;
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 500;
}

tbody tr,
tfoot tr {
  border-top: 1px solid var(--divider);
}

tbody tr:hover {
  background: var(--surface-hover);
}

td.total,
tfoot :is(th, td) {
  font-weight: 700;
}

.numeric,
.row-actions {
  text-align: right;
  white-space: nowrap;
}

.row-actions > * + * {
  margin-left: 12px;
}

.pagination {
  display: flex;
  align-items: center;
  justify-content: end;
  gap: 12px;
}
