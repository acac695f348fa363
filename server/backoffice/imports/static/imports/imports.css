.import-form .field {
  flex: 1;
  grid-template-rows: auto 1fr;
}

.import-form input[type="file"] {
  align-content: center;
  padding: 28px 20px;
  border-style: dashed;
  background: var(--surface-hover);
  cursor: pointer;
}

.import-form:not(.htmx-request) .import-progress {
  display: none;
}

.import-form .columns {
  align-items: stretch;
}

.import-value {
  overflow-wrap: anywhere;
}
