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
  min-width: 0;
  min-height: 44px;
  margin-inline-end: 8px;
  padding: 0 12px;
  border: 1px solid var(--soft);
  border-radius: 12px;
  background: var(--row);
  font-size: 1rem;
  appearance: none;
}

input::placeholder {
  color: var(--soft);
}

.list {
  flex: 1;
  padding: 0 12px calc(16px + var(--safe-bottom));
  overflow-y: auto;
  overscroll-behavior: contain;
}

h3 {
  margin: 16px 8px 6px;
  color: var(--soft);
  font-size: 0.875rem;
  font-weight: 600;
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(5.25rem, 1fr));
  padding: 6px;
  border-radius: 14px;
  background: var(--row);
  /* Groups out of sight are not laid out until they scroll in. */
  content-visibility: auto;
  contain-intrinsic-height: auto 340px;
}

.tiles.photos {
  grid-template-columns: repeat(auto-fill, minmax(max(70px, 12.5%), 1fr));
}

.tiles button {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 4px;
  padding: 8px 0;
  border: 2px solid transparent;
  border-radius: 12px;
  background: none;
  color: inherit;
  font-size: 0.8125rem;
  line-height: 1.15;
}

.tiles button[aria-current='true'],
.tiles button[data-pressed] {
  border-color: var(--accent);
  background: rgb(var(--accent-rgb), 0.14);
}

img {
  box-sizing: content-box;
  width: 48px;
  height: 48px;
  padding: 5px;
  border-radius: 12px;
  /* Dark hair and dark clothes would vanish in dark mode. */
  background: #fffdf7;
}

app-picture {
  width: 86%;
}
