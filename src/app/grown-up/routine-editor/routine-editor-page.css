.choices {
  grid-template-columns: repeat(auto-fit, minmax(2.75rem, 1fr));
  gap: 3px;
  padding: 6px;
}

ion-input {
  text-align: end;
}
