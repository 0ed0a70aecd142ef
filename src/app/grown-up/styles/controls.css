/* A group of native radio buttons or check boxes, shown as tiles. */
.choices {
  display: grid;
  gap: 4px;
  margin: 8px 16px;
  padding: 8px;
  border-radius: 14px;
  background: var(--row);
}

.choices label {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 2px;
  min-height: 44px;
  padding: 4px 2px;
  border: 2px solid transparent;
  border-radius: 12px;
  font-size: 0.875rem;
  text-align: center;
}

.choices input {
  position: absolute;
  inset: -2px;
  width: auto;
  height: auto;
  margin: 0;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}

.choices img {
  width: 44px;
  height: 44px;
}

.choices label[data-pressed],
.choices label:has(:checked) {
  background: rgb(var(--accent-rgb), 0.14);
}

.choices label:has(:checked) {
  border-color: var(--accent);
}

.choices label:has(:disabled) img {
  opacity: 0.25;
}

/* All seven days share a row, unless the text is enlarged. */
.choices.week {
  grid-template-columns: repeat(auto-fit, minmax(2.25rem, 1fr));
  gap: 2px;
  padding: 4px;
}

.choices.week label {
  padding-inline: 0;
  font-size: 0.8125rem;
  white-space: nowrap;
}

/* Arabic has no short names for the days. */
[dir='rtl'] .choices.week label {
  font-size: 0.75rem;
}

.text-button {
  flex: none;
  min-height: 44px;
  padding-inline: 10px 4px;
  background: none;
  color: var(--accent);
  font-size: 0.875rem;
  font-weight: 600;
}

.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: none;
  color: var(--soft);
  font-size: 20px;
}

.icon-button[data-pressed] {
  background: var(--line);
}

.icon-button[aria-disabled='true'] {
  opacity: 0.3;
}
