input[type='search'] {
  min-width: 0;
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid var(--soft);
  border-radius: 12px;
  background: var(--row);
  font-size: 1rem;
  appearance: none;
}

input[type='search']::placeholder {
  color: var(--soft);
}
