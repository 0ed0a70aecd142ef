h1 {
  flex: 1;
  font-size: clamp(1.2rem, 6vmin, 2.75rem);
}

/* Keeps the heading in the middle where the corner has no control. */
.bar > h1:last-child {
  margin-inline-end: calc(var(--control) + var(--gap));
}

.screen .spread {
  gap: calc(var(--gap) * 2);
}

.screen .stage {
  min-height: 270px;
}

/* An enlarged heading pushes the cards under the big button, which stays in view. */
.screen .panel:not(.arrows) {
  position: sticky;
  bottom: 0;
  z-index: 2;
}

.screen .arrows {
  flex: none;
  flex-direction: row;
  justify-content: center;
  gap: calc(var(--control) * 0.5);
}

.arrows button {
  background: var(--on);
  color: #fff;
}

.arrows button[data-pressed] {
  translate: 0 3px;
}

.arrows button:first-child app-icon {
  rotate: 180deg;
}

button:disabled {
  opacity: 0.35;
  cursor: default;
}

@media (orientation: landscape) {
  .screen .stage {
    min-height: 180px;
  }

  .screen .panel:not(.arrows) {
    flex: 0 0 auto;
    width: max(26%, 8.5rem);
  }

  .screen .arrows {
    flex-direction: column;
  }

  .screen .big {
    flex-direction: column;
    min-height: 112px;
    padding-block: 0.6em;
    font-size: clamp(1.25rem, 5vmin, 2.75rem);
  }
}
