.past-dates summary {
  padding-block: 4px;
  color: var(--link);
  font-weight: 500;
}

.past-dates .chips {
  margin-top: 8px;
}
