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
