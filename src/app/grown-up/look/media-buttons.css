.buttons {
  display: flex;
  flex-wrap: wrap;
}

button {
  display: flex;
  align-items: center;
  gap: 0.45em;
  min-height: 44px;
  padding-block: 0;
  padding-inline: 8px 10px;
  border-radius: 10px;
  background: none;
  color: var(--accent);
  font-size: 0.9375rem;
  font-weight: 600;
  text-align: start;
}

button.quiet {
  color: var(--soft);
}

button[data-pressed] {
  background: var(--line);
}

app-icon {
  font-size: 1.2em;
}

:host p.note:not(:empty),
:host p.problem:not(:empty) {
  margin: 2px 8px 8px;
}

:host p:empty {
  margin: 0;
}
