nav {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 16px 16px 0;
}

/* They share the row equally, unless one's word needs more. */
nav button {
  display: grid;
  flex: 1;
  align-content: start;
  justify-items: center;
  gap: 4px;
  min-width: min-content;
  padding: 10px 3px;
  overflow-wrap: normal;
  -webkit-hyphens: manual;
  hyphens: manual;
  border-radius: 14px;
  background: var(--row);
  color: inherit;
  font-size: 0.8125rem;
  font-weight: 600;
}

nav app-icon {
  color: var(--accent);
  font-size: 22px;
}

section {
  margin-block: 16px;
}

section ion-button {
  margin-inline: 16px;
}
