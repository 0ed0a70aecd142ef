section.card {
  margin-block: 16px;
  padding: 0;
}

ul {
  margin: 0;
  padding: 0;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: end;
  padding-block: 10px;
  padding-inline: 14px 12px;
}

.row div {
  flex: 1 1 6rem;
}

li.row {
  padding-block: 6px;
  border-top: 1px solid var(--line);
}

h2 {
  margin: 0;
  font-size: 1.125rem;
  font-weight: 600;
}

.row p {
  color: var(--soft);
  font-size: 0.8125rem;
}

button.pill {
  margin-inline-start: 8px;
  padding-inline: 14px;
  border-radius: 12px;
  background: var(--accent);
  color: var(--on-accent);
}

.tick {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  margin-inline: -4px 10px;
  padding: 0;
  border-radius: 50%;
  background: none;
}

.tick[data-pressed] {
  background: var(--line);
}

.more:has(button) {
  display: flex;
  flex-wrap: wrap;
  justify-content: end;
  gap: 0 12px;
  padding-inline: 6px 12px;
  border-top: 1px solid var(--line);
}

.fold {
  display: flex;
  align-items: center;
  gap: 0.4em;
  margin-inline-end: auto;
}

.mark {
  display: grid;
  place-items: center;
  width: 24px;
  height: 24px;

  border: 2px solid var(--soft);
  border-radius: 50%;
  color: transparent;
  font-size: 14px;
}

.done .mark {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}

.letGo .mark {
  color: var(--soft);
}
