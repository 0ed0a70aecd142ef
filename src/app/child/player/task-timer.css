svg,
button {
  position: absolute;
  inset: 0;
  width: var(--size);
  height: var(--size);
  margin: auto;
  border-radius: 50%;
}

svg {
  rotate: -90deg;
  /* A layer of its own, so that the moving ring does not repaint the picture. */
  will-change: transform;
}

circle {
  fill: none;
  stroke-width: 7;
}

.track {
  stroke: #3d345014;
}

.left {
  stroke: #8fb4dc;
  stroke-dasharray: 1 2;
}

.running {
  stroke: #4f8bc9;
  transition: stroke-dashoffset 1s steps(12);
}

/* Placed in the corner of the cue's frame, outside the round button that it belongs to. */
.round {
  position: absolute;
  inset-inline-end: calc((var(--size) - var(--frame-width)) / 2);
  bottom: calc((var(--size) - var(--frame-height)) / 2);
  padding-bottom: 0.45em;
}

button[data-pressed] .round {
  translate: 0 3px;
  box-shadow: none;
}

.digits {
  position: absolute;
  inset-inline-end: 0;
  bottom: calc(var(--control) * 0.13);
  width: var(--control);
  font-size: calc(var(--control) * 0.21);
  pointer-events: none;
}

:host(.cornered) button:not(.ring) {
  inset-block-start: auto;
  inset-inline-start: auto;
  width: var(--control);
  height: var(--control);
  margin: 0;
  border-radius: 0;
}

:host(.cornered) .round {
  inset: 0;
}

:host-context(.older) circle {
  stroke-width: 4;
  scale: 1.032;
  transform-origin: center;
}

:host-context(.older) .left {
  stroke: var(--ring);
}

:host-context(.older) .left:not(.running) {
  opacity: 0.5;
}

:host-context(.older) .round {
  padding: 0;
}
