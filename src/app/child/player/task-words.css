:host {
  display: grid;
  gap: var(--gap);
  justify-items: center;
}

h1 {
  font-size: max(0.93rem, clamp(1.75rem, 9.2vmin, 4rem) * var(--fit));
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
  font-size: max(0.8rem, clamp(1.25rem, 6.4vmin, 2.5rem) * var(--fit));
}

.step app-dots {
  font-size: clamp(9px, 2.8vmin, 16px);
}

.times-up {
  display: flex;
  align-items: center;
  gap: 0.4em;
  padding-block: 0.25em;
  padding-inline: 0.5em 0.8em;
  border-radius: 1.2em;
  font-size: clamp(0.8rem, 4.2vmin, 1.5rem);
}

.times-up img {
  width: 1.6em;
  height: 1.6em;
}

:host-context(.older) .step {
  --dot: inherit;
  border-radius: var(--tile-radius);
}

:host-context(.older) .times-up {
  border-radius: 0.5em;
}

/* Sideways, the words take the spare room so that the big button stays put from task to task. */
@media (orientation: landscape) {
  :host {
    flex: 1;
    align-content: center;
    min-height: min-content;
    max-height: 20rem;
  }
}

/* The smallest phones, sideways, make room for the "Next:" line. */
@media (orientation: landscape) and (max-height: 340px) {
  :host-context(.older) {
    gap: 2px;
  }

  :host-context(.older) h1 {
    font-size: max(0.875rem, 1.4rem * var(--fit));
    line-height: 1.05;
  }

  :host-context(.older) .step {
    gap: 0.1em;
    padding-block: 0.2em;
  }
}
