button {
  min-height: 44px;
  padding-inline: 12px;
  border-radius: 12px;
  background: none;
  color: var(--accent);
  font-size: 0.875rem;
  font-weight: 600;
}

.opener {
  display: block;
  width: calc(100% - 32px);
  margin: 8px 16px 0;
  font-size: 0.9375rem;
}

.filled {
  min-width: 64px;
  background: var(--accent);
  color: var(--on-accent);
}

ul.card {
  margin-top: 4px;
  padding: 0;
}

li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: end;
  row-gap: 4px;
  padding-block: 10px;
  padding-inline: 14px 10px;
}

li + li {
  border-top: 1px solid var(--line);
}

li p {
  flex: 1 1 8.5rem;
  padding-inline-end: 8px;
}

small {
  display: block;
  color: var(--soft);
  font-size: 0.8125rem;
}

small span {
  display: block;
  margin-top: 4px;
}
