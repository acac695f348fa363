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

/* The primary tint is close to the page's background color. */
.notice.tone-primary {
  box-shadow: inset 0 0 0 1px var(--on-primary-muted);
}

.notice a:not(.button) {
  display: inline-block;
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
  text-wrap: balance;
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
