p,
p > span {
  min-width: 0;
}

.routines {
  display: flex;
  gap: 0.5em;
}

.routines bdi {
  line-height: 1.25;
}

/* The line is not a name's border, since a name may run the other way. */
.routines > i {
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
