dialog {
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  margin: auto;
  padding: var(--safe-top) var(--safe-right) 0 var(--safe-left);
  border: 0;
  background: var(--ground);
  color: var(--ink);
}

dialog[open] {
  display: flex;
  flex-direction: column;
}

dialog::backdrop {
  background: rgb(0 0 0 / 0.45);
}

@media (min-width: 700px) and (min-height: 600px) {
  dialog {
    width: min(92%, 46rem);
    height: 86%;
    padding: 4px 0 0;
    border-radius: 18px;
  }
}

header {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  padding-block: 4px 10px;
  padding-inline: 16px 8px;
  border-bottom: 1px solid var(--line);
}

h2 {
  margin: 0;
  font-size: 1.125rem;
  font-weight: 600;
}

input {
  grid-column: span 2;
  margin-inline-end: 8px;
}

.list {
  flex: 1;
  padding: 0 12px calc(16px + var(--safe-bottom));
  overflow-y: auto;
  overscroll-behavior: contain;
}
