app-select-field.card {
  margin-top: 8px;
  padding-block: 10px 4px;
}

.card,
.note {
  overflow-wrap: anywhere;
}
