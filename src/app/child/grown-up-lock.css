:host {
  position: relative;
}

button {
  position: relative;
  touch-action: none;
}

app-icon {
  font-size: 0.8em;
  opacity: 0.7;
}

svg {
  position: absolute;
  inset: 0;
  rotate: -90deg;
}

circle {
  fill: none;
  stroke: var(--ink);
  stroke-width: 4;
  stroke-dasharray: 1 2;
  stroke-dashoffset: 1;
}

.holding circle {
  fill: var(--faint);
  stroke-dashoffset: 0;
  transition: stroke-dashoffset var(--hold) linear;
}

p {
  position: absolute;
  top: 100%;
  inset-inline-end: 0;
  z-index: 2;
  width: max-content;
  max-width: 80vw;
  padding: 0.6em 0.9em;
  border-radius: 14px;
  pointer-events: none;
}

#lock-mark {
  position: absolute;
  top: 16%;
  inset-inline-end: 16%;
  width: 24%;
  height: 24%;
  border: 2px solid var(--surface);
  border-radius: 50%;
  background: #8671c9;
}
