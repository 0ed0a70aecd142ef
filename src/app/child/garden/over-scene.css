/* The corners' controls lie over the scene, and the room between them lets a tap through to it. */
.bar {
  z-index: 1;
  pointer-events: none;
}

/* A night sky is the colour of bedtime's controls. */
[data-tint='bedtime'] .bar {
  --surface: #646699;
}

.bar > * {
  pointer-events: auto;
}

.onward {
  background: var(--on);
  color: #fff;
}

.onward[data-pressed] {
  translate: 0 3px;
}
