.pay-class-regular {
  --pay-class-color: var(--primary);
}
.pay-class-overtime {
  --pay-class-color: var(--accent);
}
.pay-class-double-time {
  --pay-class-color: var(--danger);
}

.chart-total {
  align-self: start;
  margin-block: -12px -8px;
  color: var(--text);
  font-size: 2rem;
  font-weight: 700;
}

.chart-legend {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 12px;
  margin: 0;
  padding: 0;
  color: var(--text-secondary);
  font-size: 0.875rem;
  list-style: none;
}

.chart-legend li::before {
  display: inline-block;
  width: 12px;
  height: 12px;
  margin-right: 4px;
  border-radius: 2px;
  background: var(--pay-class-color);
  vertical-align: -1px;
  content: "";
}

.week-chart {
  width: 100%;
  font-size: 0.875rem;
  text-anchor: middle;
}

.week-chart,
.week-chart svg {
  overflow: visible;
}

.week-chart a {
  outline-offset: -2px;
  text-decoration: none;
}

.week-chart-column {
  fill: transparent;
}

.week-chart a:hover .week-chart-column {
  fill: var(--background);
}

.week-chart-bar {
  clip-path: inset(0 round 6px);
}

.week-chart-bar rect {
  x: max(10%, 50% - 56px);
  width: min(80%, 112px);
  fill: var(--pay-class-color, var(--divider));
}

.week-chart-value {
  fill: var(--text);
}

.week-chart-date {
  fill: var(--text-secondary);
  font-weight: 400;
}

.figure-bar,
.figure-bar:hover {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: baseline;
  gap: 6px 12px;
  color: var(--text);
  font-weight: 400;
  text-decoration: none;
}

.figure-bar:hover span {
  color: var(--link);
  text-decoration: underline;
}

.figure-bar strong {
  font-size: 1.125rem;
}

.figure-bar svg {
  grid-column: 1 / -1;
  width: 100%;
  border-radius: 4px;
  background: var(--background);
  fill: currentColor;
}
