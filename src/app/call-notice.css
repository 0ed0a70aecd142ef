p,
p > span {
  min-width: 0;
}

.routines {
  display: flex;
}

.routines bdi {
  line-height: 1.25;
}

.routines bdi:not(:last-child) {
  margin-inline-end: 0.5em;
  padding-inline-end: 0.5em;
  border-inline-end: 1px solid #fffdf780;
}

/* A small phone on its side has room for one line. */
@media (max-height: 400px) {
  :host(.showing) {
    --picture: 24px;
    flex-wrap: nowrap;
    padding-block: max(2px, var(--safe-top)) 2px;
  }

  :host(.several) .names {
    max-width: 40%;
  }

  p > span {
    display: flex;
    align-items: baseline;
    gap: 0.5em;
    white-space: nowrap;
  }

  .routines {
    min-width: 0;
  }
}
