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

.card.photo {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  margin-top: 8px;
  padding: 4px 8px;
}

app-avatar {
  flex: none;
  width: 84px;
  margin: 6px;
}
