.avatars {
  grid-template-columns: repeat(4, 1fr);
}

@media (min-width: 380px) {
  .avatars {
    grid-template-columns: repeat(6, 1fr);
  }
}

.buddies {
  grid-template-columns: repeat(3, 1fr);
  text-transform: capitalize;
}

app-buddy {
  width: 60px;
  margin-top: 6px;
}
