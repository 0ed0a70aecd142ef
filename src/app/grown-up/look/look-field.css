.card {
  --buttons-direction: column;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  margin: 8px var(--card-inset, 16px);
  padding-block: 8px;
  padding-inline: 8px 4px;
}

.preview {
  flex: 1 1 104px;
  max-width: 200px;
  margin-inline-end: 4px;
}

.plate {
  display: grid;
  place-items: center;
  max-width: 132px;
  aspect-ratio: 1;
  margin: auto;
  border-radius: 50%;
  background: var(--ground);
}

app-picture {
  width: 62%;
}

app-picture.photo {
  width: 100%;
}
