.prose {
  display: grid;
  gap: 8px;
  line-height: 1.55;
}

.prose h2 {
  color: var(--primary);
  font-weight: 700;
}

.prose ul {
  display: grid;
  gap: 6px;
  margin: 0;
  padding-left: 20px;
}
