/* The scene fills the screen, but its plants keep clear of a notch and the home bar. */
:host {
  --clear-beside: max(var(--safe-left), var(--safe-right));
  --clear-below: var(--safe-bottom);
  position: absolute;
  inset: 0;
  overflow: hidden;
  container-type: size;
}

.scene {
  --unit: min(28cqw, 15cqh);
  --horizon: 29%;
  position: absolute;
  inset: 0;
  isolation: isolate;
  background: linear-gradient(#b9e2f2, #f4f9e6 42%);
}

:host(.night) .scene {
  background: linear-gradient(#33376e, #a79ad0 42%);
}

:host(.night) .scene::after {
  position: absolute;
  inset: 0;
  z-index: 101;
  background: #c0c8f2;
  mix-blend-mode: multiply;
  pointer-events: none;
  content: '';
}

.placed {
  --x: var(--tall-x);
  --y: var(--tall-y);
}

@container (aspect-ratio > 0.95) {
  .scene {
    --unit: min(15.5cqw, 25cqh);
    --horizon: 35%;
  }

  .placed {
    --x: var(--wide-x);
    --y: var(--wide-y);
  }
}

.sun,
.hills,
.grass,
.fence,
.placed {
  position: absolute;
}

.sun {
  top: 4%;
  /* Clear of the control that a full garden has in this corner. */
  right: max(9%, var(--control) + max(var(--edge), var(--safe-right)));
  width: calc(var(--unit) * 0.95);
}

:host(.night) .sun {
  z-index: 102;
  scale: 0.6;
}

.hills,
.grass {
  inset: var(--horizon) 0 0;
  z-index: 1;
  background-size: 100% 100%;
}

.grass {
  top: calc(var(--horizon) + 14%);
  background-size: calc(var(--unit) * 1.7);
}

.fence {
  inset: calc(var(--horizon) + 6%) 0 auto;
  z-index: 40;
  height: calc(var(--unit) * 0.36);
  background-size: auto 100%;
}

/* The lower something stands, the nearer it is. */
.placed {
  bottom: calc(var(--clear-below) + (100% - var(--clear-below)) * (100 - var(--y)) / 100);
  left: calc(var(--clear-beside) + (100% - 2 * var(--clear-beside)) * var(--x) / 100);
  z-index: var(--y);
  width: calc(var(--unit) * var(--size));
  translate: -50%;
}

.far {
  z-index: 0;
}

.visitor {
  z-index: 100;
}

.placed img {
  width: 100%;
  aspect-ratio: 1;
}

img {
  transform-origin: 50% 95%;
}

button[data-pressed] img {
  scale: 1.08;
}

.swaying {
  animation: sway 1.2s ease-out;
}

@media (prefers-reduced-motion: reduce) {
  .swaying {
    scale: 1.18;
    filter: drop-shadow(0 0 6px #fffbe0) drop-shadow(0 0 14px #ffe27a);
  }
}

@keyframes sway {
  15% {
    rotate: -8deg;
    scale: 1.1;
  }

  45% {
    rotate: 6deg;
  }

  75% {
    rotate: -3deg;
  }
}
