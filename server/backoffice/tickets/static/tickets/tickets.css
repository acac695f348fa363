.ticket-columns {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 16px;
}

.ticket-columns > * {
  flex: 1 1 300px;
}

.ticket-columns > .ticket-lines {
  flex: 3 1 620px;
}

.ticket-lines .numeric {
  width: 108px;
}

.ticket-totals {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 8px 16px;
}

.ticket-totals dd {
  text-align: right;
}

.ticket-markup {
  padding-left: 12px;
  color: var(--text-secondary);
}

.ticket-grand-total {
  display: flex;
  grid-column: 1 / -1;
  align-items: baseline;
  justify-content: space-between;
  padding-top: 10px;
  border-top: 1px solid var(--divider);
  font-weight: 700;
}

.ticket-grand-total dd {
  font-size: 1.5rem;
}

.ticket-signature {
  width: 100%;
  height: 120px;
  padding: 16px;
  border-radius: var(--radius-small);
  background: var(--background);
  object-fit: contain;
}
