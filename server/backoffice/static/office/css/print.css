@page {
  margin: 14mm;
}

:root {
  font-size: 12px;
  print-color-adjust: exact;
}

body {
  background: none;
}

.sidebar,
.skip-link,
.breadcrumb,
.page-actions,
.filters,
.toasts,
table .avatar,
.button,
.link-button,
.icon-button,
.screen-only {
  display: none !important;
}

.page {
  min-height: 0;
  border: 0;
  padding: 0;
}

.card {
  border: 1px solid var(--divider);
  overflow: visible;
}

a {
  color: inherit;
}

th,
td {
  padding-block: 5px;
}

/* A footer would repeat on every sheet, where it reads as that sheet's total. */
tfoot {
  display: table-row-group;
}

tr,
figure,
.row,
.stat-tile {
  break-inside: avoid;
}

h2,
h3,
.section-header {
  break-after: avoid;
}
