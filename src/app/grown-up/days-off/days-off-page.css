.halves {
  grid-template-columns: 1fr 1fr;
}

.who {
  grid-template-columns: repeat(auto-fit, minmax(5rem, 1fr));
}

.ranges {
  grid-template-columns: repeat(auto-fit, minmax(min(45%, 7rem), 1fr));
}
