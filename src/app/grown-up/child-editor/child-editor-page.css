.avatars {
  grid-template-columns: repeat(4, 1fr);
}

@media (min-width: 380px) {
  .avatars {
    grid-template-columns: repeat(6, 1fr);
  }
}

.looks {
  grid-template-columns: repeat(auto-fit, minmax(4.5rem, 1fr));
  align-items: center;
  padding: 4px;
}

.looks span {
  padding-inline-start: 12px;
  color: var(--soft);
  font-size: 0.875rem;
  font-weight: 600;
}

.choices.looks label {
  font-size: 1rem;
}

.wrapping {
  white-space: normal;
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
