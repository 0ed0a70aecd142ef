.progress {
  flex: 1;
}

app-star-total {
  margin-inline: auto var(--gap);
}

.speaker {
  position: absolute;
  top: 0;
  inset-inline-end: 0;
}

.whose {
  position: absolute;
  top: 0;
  inset-inline-start: 0;
  width: calc(var(--control) * 0.8);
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
