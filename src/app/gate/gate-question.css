.screen .spread {
  justify-content: center;
  padding-bottom: 8vh;
}

h1 {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 0.3em;
  font-size: clamp(1.1rem, 4.6vmin, 1.75rem);
}

.question {
  display: grid;
  align-items: center;
  min-height: 2.4em;
  font-size: clamp(1.5rem, 7.6vmin, 3rem);
}

.hint {
  min-height: 1.5em;
}

.answers,
.pause {
  display: grid;
  width: 100%;
  max-width: 28rem;
  margin-inline: auto;
}

.answers {
  grid-template-columns: 1fr 1fr;
  gap: 14px;
}

.answers button,
.pause {
  min-height: clamp(72px, 22vmin, 120px);
  border-radius: 24px;
  font-size: 2rem;
}

.pause {
  place-items: center;
  font-size: 1.25rem;
}
