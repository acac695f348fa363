.integration-cards {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
}

.integration-card {
  flex: 1 1 320px;
}

.integration-card .row {
  align-items: start;
  padding: 0;
}

.integration-card .details {
  grid-template-columns: max-content minmax(0, 1fr);
  margin-bottom: auto;
  overflow-wrap: anywhere;
}

.format-settings {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
  gap: 16px;
}

.format-settings:not(:has(.field)),
form:not(:has([value="email"]:checked)) .email-destination,
form:not(:has([value="webhook"]:checked)) .webhook-destination {
  display: none;
}

.webhook-secret {
  background: var(--background);
  font-family: monospace;
}

.export-problem,
.export-problem:hover {
  border-top: 0;
  background: none;
}

.export-problem td {
  padding-top: 0;
}

.export-problem .notice {
  flex-wrap: wrap;
  align-items: center;
}

.export-problem .row-text {
  flex-basis: 260px;
}
