.card {
  margin: 8px var(--card-inset, 16px);
  padding: 6px 8px 2px;
}

button.stop {
  margin-bottom: 4px;
  padding-inline: 14px 18px;
  background: var(--warning);
  color: var(--on-accent);
}

.countdown {
  display: grid;
  flex: 1 1 6rem;
  align-content: center;
  gap: 4px;
  padding-block: 0 4px;
  padding-inline: 14px 8px;
  font-variant-numeric: tabular-nums;
  font-weight: 600;
}
