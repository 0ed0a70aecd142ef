.progress {
  flex: 1;
}

app-star-total {
  margin-inline: auto var(--gap);
}

.speaker {
  position: absolute;
  top: 0;
  right: 0;
}

.words {
  display: grid;
  gap: var(--gap);
  justify-items: center;
}

h1 {
  font-size: max(1rem, clamp(1.75rem, 9.2vmin, 4rem) * var(--fit));
}

.step {
  --dot: #5c92cc;
  display: grid;
  gap: 0.3em;
  width: 100%;
  max-width: 34rem;
  padding: 0.4em 0.6em;
  border-radius: 20px;
}

.step p {
  font-size: max(0.875rem, clamp(1.25rem, 6.4vmin, 2.5rem) * var(--fit));
}

.step app-dots {
  font-size: clamp(9px, 2.8vmin, 16px);
}

.times-up {
  display: flex;
  align-items: center;
  gap: 0.4em;
  padding: 0.25em 0.8em 0.25em 0.5em;
  border-radius: 1.2em;
  font-size: clamp(0.875rem, 4.2vmin, 1.5rem);
}

.times-up img {
  width: 1.6em;
  height: 1.6em;
}

/* Skip's place stays empty without it, so that Done never moves under a finger that was skipping. */
.actions {
  display: grid;
  grid-template-columns: minmax(0, 1fr) min(4.75rem, 30vmin);
  gap: var(--gap);
  width: 100%;
  max-width: 34rem;
  margin-inline: auto;
}

.forward {
  position: relative;
}

.next {
  --go: var(--on);
  --go-edge: var(--on-edge);
}

.skip {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  min-height: var(--control);
  border-radius: 24px;
  background: var(--surface-quiet);
  font-size: 0.875rem;
}

.skip app-icon {
  font-size: 2.2em;
}

.skip[data-pressed] {
  background: var(--faint);
}

/* Sideways, the words take the spare room so that the big button stays put from task to task. */
@media (orientation: landscape) {
  .words {
    flex: 1;
    align-content: center;
    max-height: 20rem;
  }
}

/* On a narrow screen the dots take a line of their own. */
@media (max-width: 520px) {
  .bar {
    flex-wrap: wrap;
  }

  .progress {
    flex-basis: 100%;
    order: 1;
  }
}

/* With height to spare, Skip goes under Done, whose place is the same with or without it. */
@media (min-height: 740px) {
  .actions {
    grid-template: auto minmax(var(--control), auto) / minmax(0, 1fr);
    gap: calc(var(--gap) + 12px);
    margin-bottom: -2vh;
  }

  .skip {
    flex-direction: row;
    gap: 0.5em;
    margin-inline: auto;
    padding-inline: 1.4em;
    border-radius: 44px;
    font-size: clamp(1rem, 3vmin, 1.4rem);
  }

  .skip app-icon {
    font-size: 1.8em;
  }
}
