h1 {
  padding-inline: 0.4em;
  text-align: start;
}

ul {
  --columns: var(--short);
  --rows: var(--long);
  --space: calc(var(--edge) / var(--short) * 1.6);
  --tile: max(64px, min(100cqw / var(--columns) - var(--space), 100cqh / var(--rows) - var(--space), 320px));
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: var(--space);
}

@media (orientation: landscape) {
  ul {
    --columns: var(--long);
    --rows: var(--short);
  }
}

button {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  width: var(--tile);
  min-height: var(--tile);
  padding: calc(var(--tile) * 0.05);
  border-radius: 22%;
  font-size: max(0.75rem, var(--tile) * 0.125);
}

app-avatar {
  width: calc(var(--tile) * 0.58);
  aspect-ratio: 1;
}

span {
  max-width: 100%;
  overflow: hidden;
  line-height: 1.4;
  text-overflow: ellipsis;
  white-space: nowrap;
}
