.progress {
  display: flex;
  flex: 1;
  align-items: center;
  gap: var(--gap);
}

app-dots {
  flex: 1;
}

app-whose-turn {
  max-width: 34%;
}

app-star-total {
  margin-inline-end: var(--gap);
}

/* In the bar, where it takes no height from the question or the keyboard. */
.asked-about {
  display: grid;
  place-items: center;
  width: var(--control);
  height: var(--control);
  margin-inline: auto;
  border-radius: 50%;
  background: var(--plate);
}

/* Balances the arrow, so that the picture is in the middle. */
.bar:has(.asked-about)::after {
  width: var(--control);
  content: '';
}

.asked-about app-picture {
  width: 70%;
}

.asked-about app-picture.photo {
  width: 95%;
}

.speaker,
app-sibling-swap {
  position: absolute;
  top: 0;
}

.speaker {
  inset-inline-end: 0;
}

app-sibling-swap {
  inset-inline-start: 0;
}

/* One line whatever its length, so that it never crowds the task. */
.coming {
  width: 0;
  min-width: 100%;
  overflow-x: clip;
  color: var(--ink-soft);
  font-size: clamp(0.875rem, 4.4vmin, 1.6rem);
  line-height: 1.25;
  text-overflow: ellipsis;
  white-space: nowrap;
}

/* On a narrow screen the dots take a line of their own, and the stars join them to make room for a name. */
@media (max-width: 520px) {
  .bar {
    flex-wrap: wrap;
  }

  app-whose-turn {
    flex: 1 1 0;
    justify-content: center;
    max-width: none;
  }

  .progress {
    flex-basis: 100%;
    order: 1;
    min-width: 0;
  }

  app-whose-turn + .progress {
    padding-inline-start: var(--control);
  }

  app-whose-turn + .progress app-star-total {
    --control: 48px;
    justify-content: center;
    min-width: 52px;
    margin-block: -5px;
  }

  app-back-arrow + .progress {
    display: contents;
  }

  app-back-arrow + .progress app-dots {
    flex-basis: 100%;
    order: 1;
  }

  app-back-arrow + .progress app-star-total {
    margin-inline-start: auto;
  }
}

/* With a sibling and the time left, the smallest phones keep the total for Routine Home. */
@media (max-width: 360px) and (max-height: 640px) {
  .screen:has(app-whose-turn):has(app-time-path:not(:empty)) app-star-total {
    display: none;
  }

  .screen:has(app-whose-turn):has(app-time-path:not(:empty)) .progress {
    padding-inline: var(--control);
  }
}
