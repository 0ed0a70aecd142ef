fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

legend {
  padding: 0;
}

select {
  display: block;
  width: calc(100% - 32px);
  min-height: 48px;
  margin: 8px 16px;
  border: solid transparent;
  border-width: 0 10px;
  border-radius: 14px;
  background: var(--row);
  color: inherit;
  font: inherit;
  text-overflow: ellipsis;
}

.card,
.note {
  overflow-wrap: anywhere;
}
