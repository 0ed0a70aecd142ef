/* Skip's place stays empty without it, so that Done never moves under a finger that was skipping. */
:host {
  display: flex;
  /* Where enlarged words do not fit side by side, Skip goes above. */
  flex-wrap: wrap-reverse;
  gap: var(--gap);
  width: 100%;
  max-width: 34rem;
  margin-inline: auto;
}

.forward {
  position: relative;
  flex: 9999 1 0;
}

.next {
  --go: var(--on);
  --go-edge: var(--on-edge);
}

.lock {
  --go: #6a5a9e;
  --go-edge: #4d4078;
}

small {
  flex-basis: 100%;
  font-size: min(0.5em, max(0.7rem, 4.3vmin));
}

.skip {
  display: flex;
  flex: 1 0 min(4.75rem, 30vmin);
  flex-direction: column;
  align-items: center;
  justify-content: center;
  min-height: var(--control);
  padding-inline: 3px;
  border-radius: 24px;
  background: var(--surface-quiet);
  font-size: 0.875rem;
}

span.skip {
  visibility: hidden;
}

.skip app-icon {
  font-size: 2.2em;
}

.skip[data-pressed] {
  background: var(--faint);
}

/* With height to spare, Skip goes under Done, whose place is the same with or without it. */
@media (min-height: 740px) {
  :host {
    display: grid;
    grid-template: auto minmax(var(--control), auto) / minmax(0, 1fr);
    gap: calc(var(--gap) + 12px);
    --overhang: -2vh;
    margin-bottom: var(--overhang);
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

:host-context(.older) .lock {
  --go: #5d5680;
}

:host-context(.older) .skip {
  border-radius: var(--big-radius);
}
