.row > a {
  flex: none;
}

.overflow-links {
  flex-wrap: wrap;
  gap: 4px 20px;
}

.attendance-list {
  display: grid;
  gap: 16px;
  margin: 0;
  list-style: none;
}

.attendance-list li {
  position: relative;
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: baseline;
  gap: 6px 16px;
}

.attendance-list a {
  color: var(--text);
  font-weight: 400;
}

.attendance-list strong {
  font-size: 1.125rem;
}

.attendance-list progress {
  grid-column: 1 / -1;
}

.chart-card:has(.chart-skeleton) {
  display: grid;
  height: 370px;
}

.chart-skeleton {
  margin-block: 48px 24px;
  background: linear-gradient(to right, transparent 10%, var(--background) 10% 90%, transparent 90%) 0 0 / 20% 100%;
}

/* A response replaces both elements, so they outlast only a request that failed. */
.chart-card.htmx-request .chart-error,
.chart-card:not(.htmx-request) .chart-skeleton {
  display: none;
}

.setup-checklist {
  padding: 20px 24px 8px;
}

.setup-checklist progress {
  margin-bottom: 8px;
}

.setup-checklist .icon-tile {
  border-radius: 50%;
  font-weight: 700;
}

.clock-in-row {
  justify-content: space-between;
  padding-block: 8px;
}

.week-total {
  min-width: 96px;
}
