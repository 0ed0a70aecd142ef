.step {
  --inner-padding-end: 0;
}

.stars {
  grid-template-columns: repeat(3, 1fr);
}

.stars label {
  flex-direction: row;
  color: #e0a012;
  font-size: 22px;
}
