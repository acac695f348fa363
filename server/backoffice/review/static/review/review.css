.card.review-card {
  display: grid;
  grid-template-columns: minmax(0, 2fr) minmax(0, 3fr);
  align-items: start;
  gap: 16px 32px;
  padding: 0 20px 20px;
}

.review-card > header {
  display: flex;
  flex-wrap: wrap;
  grid-column: 1 / -1;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 14px 0;
  border-bottom: 1px solid var(--divider);
}

.review-card h2 {
  flex: 1 1 220px;
  font-size: 1rem;
}

.review-card .row:first-child {
  padding-top: 0;
}

.review-card .row:last-child {
  padding-bottom: 0;
}

.evidence {
  padding: 12px 16px;
  border: 1px solid var(--divider);
  border-radius: var(--radius);
}

.evidence:has(table) {
  padding: 0 8px;
  font-size: 0.875rem;
}

.evidence .section-header {
  margin-top: 0;
}

@media screen and (width < 1300px) {
  .card.review-card {
    grid-template-columns: minmax(0, 1fr);
  }
}
