.choices {
  grid-template-columns: repeat(auto-fit, minmax(8rem, 1fr));
  padding: 4px;
}

/* The two sides stay in view over the pictures, where there is room for both. */
@media (min-height: 30em) {
  .choices {
    position: sticky;
    top: 0;
    z-index: 2;
    box-shadow:
      0 -8px 0 8px var(--ground),
      0 0 0 4px var(--ground);
  }
}

.choices label {
  flex-direction: row;
  justify-content: start;
  gap: 8px;
  padding: 6px;
  text-align: start;
}

small {
  display: block;
  color: var(--soft);
  font-size: 0.75rem;
  line-height: 1.15;
}

.plate {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: 50%;
  background: #fffdf7;
}

.plate.empty {
  border: 2px dashed var(--soft);
  background: none;
}

app-picture {
  width: 72%;
}

app-picture.photo {
  width: 100%;
}

.card {
  display: flex;
  flex-wrap: wrap;
  margin-block: 8px;
  padding: 2px 4px;
}

.card[hidden] {
  display: none;
}

.pictures {
  margin-inline: 16px;
}

.pictures input {
  width: 100%;
}
