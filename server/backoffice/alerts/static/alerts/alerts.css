.alerts-toolbar {
  justify-content: space-between;
}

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

.rule-card table {
  table-layout: fixed;
}

.rule-card th:first-child {
  padding-left: 52px;
}

.rule-card .rule-state {
  width: 120px;
}

.rule-card .row-actions {
  width: 150px;
  padding-right: 0;
}
