.balance {
  display: flex;
  align-items: center;
  gap: 14px;
  margin-bottom: 16px;
}

.balance app-icon {
  color: #f5b52e;
  font-size: 36px;
}

.balance p {
  font-size: 1.25rem;
  font-weight: 600;
}

.meter {
  margin-top: 5px;
}

.filled {
  background: var(--accent);
  color: var(--on-accent);
}

.filled:disabled {
  background: var(--line);
  color: var(--soft);
  opacity: 0.7;
}

.ideas {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(5.5rem, 1fr));
  gap: 8px;
  margin: 8px 16px;
}

.ideas button {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 4px;
  padding: 10px 4px;
  border-radius: 14px;
  background: var(--row);
  color: inherit;
  font-size: 0.875rem;
  line-height: 1.2;
}

.ideas app-picture {
  width: 44px;
}

.ideas small {
  margin-top: auto;
}
