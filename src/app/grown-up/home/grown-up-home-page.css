nav {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(4rem, 1fr));
  gap: 6px;
  margin: 16px 16px 0;
}

nav button {
  display: grid;
  justify-items: center;
  gap: 4px;
  padding: 10px 0;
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
