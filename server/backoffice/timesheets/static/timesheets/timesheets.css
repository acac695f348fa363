.week-switcher {
  display: flex;
  align-items: center;
  gap: 4px;
  min-height: var(--control-height);
  padding: 0 4px;
  border-radius: var(--radius);
  background: var(--surface);
  font-weight: 500;
  white-space: nowrap;
}

.week-switcher .link-button {
  padding: 0 12px;
  border-left: 1px solid var(--divider);
}

/* The grid */

.timesheet-grid :is(th, td) {
  padding-inline: 6px;
}

.timesheet-grid thead .numeric {
  width: 5.6%;
}

.timesheet-grid .selection {
  width: 34px;
}

.timesheet-grid .person {
  min-width: 150px;
}

.timesheet-grid .today {
  color: var(--primary);
  font-weight: 700;
}

.day-hours:not(.chip) {
  display: inline-block;
  min-width: 28px;
  padding-block: 4px;
  color: var(--text);
  font-weight: 400;
}

/* Hides the dash of an empty total, which would read as the minus sign of the next total. */
.timesheet-grid tfoot .muted {
  font-size: 0;
}

/* Keeps the digits in line with the rest of the column. */
.day-hours.chip {
  margin-right: -6px;
  padding-inline: 6px;
}

.day-hours .fa-circle {
  margin-right: 4px;
  color: var(--success);
  font-size: 0.5rem;
  vertical-align: middle;
}

.timesheet-grid .chips .chip {
  white-space: normal;
}

@media screen and (width < 1300px) {
  .timesheet-grid,
  .time-card {
    font-size: 0.875rem;
  }

  .timesheet-grid .avatar {
    display: none;
  }

  .timesheet-grid .person {
    min-width: 90px;
  }

  .timesheet-grid :is(th, td) {
    padding-inline: 4px;
  }

  :is(.timesheet-grid, .time-card) thead th {
    vertical-align: bottom;
    white-space: normal;
  }

  .day-number {
    display: block;
  }
}

.narrow-screen-only {
  display: none;
}

@media screen and (width < 900px) {
  .timesheet-grid tfoot {
    font-size: 0.75rem;
  }

  .wide-screen-only,
  .timesheet-grid .person small {
    display: none;
  }

  .narrow-screen-only {
    display: block;
    margin-top: 2px;
  }

  .timesheet-grid .chip {
    gap: 4px;
    padding: 2px 6px;
    font-size: 0.8125rem;
  }

  /* An icon beside the hours would touch the previous column. */
  .timesheet-grid .day-hours:has(i) {
    display: inline-grid;
    justify-items: center;
    gap: 2px;
    margin-right: 0;
    padding: 4px 3px 2px;
  }

  .time-card :is(th, td) {
    padding-inline: 5px;
  }

  .time-card .month-day {
    display: block;
  }
}

/* The time card */

.time-card :is(th, td) {
  vertical-align: baseline;
}

.time-card tbody tr:hover {
  background: none;
}

.time-card tbody tr + tr {
  border-top: 0;
}

.signature-lines {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 48px;
  margin-top: 56px;
}

.signature-lines p {
  padding-top: 6px;
  border-top: 1px solid var(--text);
}

/* An entry */

.entry-summary {
  align-items: stretch;
}

.punch-table :is(th, td) {
  vertical-align: baseline;
}

.punch-table thead th {
  white-space: normal;
}

.punch-table small {
  display: block;
}

.table-card:has(> .no-punches) {
  padding: 12px 16px;
}

.revision {
  align-items: start;
}

.revision .details {
  gap: 2px 16px;
  margin-top: 6px;
  font-size: 0.875rem;
}

.quotation {
  margin: 6px 0 0;
  padding: 8px 12px;
  border-radius: var(--radius-small);
  background: var(--background);
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.break-row {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr)) auto;
  gap: 8px 16px;
  margin-bottom: 12px;
}

.break-row .icon-button {
  margin-top: 30px;
}

.break-row .choices {
  grid-column: 1 / -1;
}

.version-conflict {
  flex-direction: column;
}

.version-conflict dt {
  color: inherit;
}

.version-conflict dd {
  color: var(--text);
}
