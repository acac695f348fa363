.code-slips {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(300px, 1fr));
  gap: 16px;
}

.card.code-slip {
  display: grid;
  grid-template-rows: 1fr;
  gap: 8px;
  border: 1px dashed var(--input-border);
  break-inside: avoid;
}

.code-slip strong {
  color: var(--primary);
  font-size: 1.75rem;
  letter-spacing: 0.08em;
  white-space: nowrap;
}
