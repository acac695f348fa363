.rows {
  margin: 0;
  padding: 0;
  list-style: none;
}

.card.rows {
  padding: 0 16px;
}

.card.rows .empty-state {
  padding-block: 48px;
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

@media screen and (width < 900px) {
  table :is(.avatar, .icon-tile) {
    display: none;
  }

  table .chips .chip {
    white-space: normal;
  }
}
