h1 {
  font-size: clamp(1.1rem, 5.4vmin, 2rem);
}

.notes {
  width: 1em;
  height: 1em;
  fill: currentColor;
  stroke: currentColor;
  stroke-width: 2.2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.stage > * {
  --size: min(96cqw, 98cqh, 620px);
  grid-area: 1 / 1;
}

.full,
.breath {
  width: var(--size);
  height: var(--size);
  border-radius: 50%;
}

/* The outline that the circle grows to meet. */
.full {
  border: 3px dotted #6fb3c6;
}

.breath {
  background: radial-gradient(closest-side, #d5eff4 55%, #b5e0ea 55.5% 78%, #93cddc 78.5%);
  scale: calc(0.48 + 0.5 * var(--fullness));
  transition: scale 1s linear;
  animation: first-breath 1s linear;
}

[data-tint='bedtime'] .breath {
  background: radial-gradient(closest-side, #7f9fc4 55%, #6585b0 55.5% 78%, #4f6c9b 78.5%);
}

app-buddy {
  z-index: 1;
  width: calc(var(--size) * 0.3);
}

.again {
  z-index: 1;
  translate: calc(var(--size) * 0.33 * var(--forward)) calc(var(--size) * 0.3);
}

p {
  font-size: clamp(1.6rem, 8.4vmin, 3.5rem);
}

.cycles {
  --dot: #4f9db3;
  display: flex;
  align-items: center;
  gap: var(--gap);
  width: 100%;
  max-width: 34rem;
  margin-inline: auto;
}

app-dots {
  flex: 1;
  gap: 3%;
}

:disabled {
  opacity: 0.4;
}

:host-context(.older) .stage > * {
  --size: min(80cqw, 98cqh, 480px);
}

:host-context(.older) .full {
  border: 2px solid var(--dot);
}

:host-context(.older) .screen .breath {
  background: var(--go);
}

:host-context(.older) .cycles {
  --dot: inherit;
}

:host-context(.older) .stage .again {
  translate: calc(var(--size) * 0.4 * var(--forward)) calc(var(--size) / 2 - var(--control) / 2);
}

.count {
  z-index: 1;
  color: #fff;
  font-size: calc(var(--size) * 0.22);
}

@keyframes first-breath {
  from {
    scale: 0.48;
  }
}
