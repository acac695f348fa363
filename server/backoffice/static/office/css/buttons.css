.button {
  position: relative;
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
  pointer-events: none;
}

button:disabled,
button.htmx-request:not(.button) {
  opacity: 0.5;
}

/* During a request, a spinner covers the label, so the button keeps its size and accessible name. */
.button.htmx-request::before,
form.htmx-request button.button:not([type="button"])::before {
  position: absolute;
  inset: 0;
  border-radius: inherit;
  background: inherit;
  content: "";
}

.button.htmx-request::after,
form.htmx-request button.button:not([type="button"])::after {
  position: absolute;
  width: 18px;
  height: 18px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: fa-spin 0.8s linear infinite;
  content: "";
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
