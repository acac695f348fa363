.alert-row {
  position: relative;
}

.alert-row button {
  font-weight: 400;
  text-align: left;
}

.alert-row button:hover {
  color: var(--link);
}

.alert-row.unread button {
  font-weight: 700;
}

.rule-card {
  padding-block: 4px;
}

.rule-row {
  gap: 16px;
  margin-left: 52px;
  border-top: 1px solid var(--divider);
}
