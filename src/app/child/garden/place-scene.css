:host {
  position: absolute;
  inset: 0;
  overflow: clip;
  container-type: size;
  isolation: isolate;
}

:host-context(.older) {
  filter: saturate(0.8);
}

/* Lengths inside the stage are counted in its units, as the layouts and the backdrops are. */
.stage {
  --across: 360;
  --down: 640;
  --room-across: calc(100cqw - var(--safe-left, 0px) - var(--safe-right, 0px));
  --room-down: calc(100cqh - var(--safe-top, 0px) - var(--safe-bottom, 0px));
  --unit: min(var(--room-across) / var(--across), var(--room-down) / var(--down));
  position: absolute;
  top: calc(var(--safe-top, 0px) + (var(--room-down) - var(--down) * var(--unit)) * 0.7);
  left: calc(var(--safe-left, 0px) + (var(--room-across) - var(--across) * var(--unit)) / 2);
  width: calc(var(--across) * var(--unit));
  height: calc(var(--down) * var(--unit));
}

.backdrop {
  position: absolute;
  inset: calc(-320 * var(--unit));
  background: var(--tall-backdrop) 0 0 / 100% 100% no-repeat;
}

/* A small thing's button is larger than its picture, so that a small finger finds it. */
.spot {
  --x: var(--tall-x);
  --y: var(--tall-y);
  --size: var(--tall-size);
  --picture: calc(var(--size) * var(--unit));
  --side: max(64px, 72 * var(--unit), var(--picture));
  position: absolute;
  top: calc(var(--y) * var(--unit) - (var(--picture) + var(--side)) / 2);
  left: calc(var(--x) * var(--unit) - var(--side) / 2);
  display: grid;
  place-items: center;
  width: var(--side);
  height: var(--side);
}

@container (aspect-ratio > 1) {
  .stage {
    --across: 640;
    --down: 360;
  }

  .backdrop {
    background-image: var(--wide-backdrop);
  }

  .spot {
    --x: var(--wide-x);
    --y: var(--wide-y);
    --size: var(--wide-size);
  }
}

/* The parcel is one size at every spot, and stands where the thing's foot will be. */
.next {
  --side: max(64px, 72 * var(--unit));
  top: min(var(--y) * var(--unit) - var(--side), 100% - var(--side));
  isolation: isolate;
  place-items: stretch;
  grid-template: 100% / 100%;
}

img {
  width: var(--picture);
  height: var(--picture);
  transform-origin: 50% 92%;
}

.rest {
  position: absolute;
  inset: -30%;
  z-index: -1;
  width: 160%;
  max-width: none;
  height: 160%;
  pointer-events: none;
}

:host(.night) img:not(.lit, .stirring) {
  filter: brightness(0.88) saturate(0.85);
}

/* A rim of moonlight keeps a dark bird or fish from vanishing. */
:host(.night) :is([data-on='air'], [data-on='water']) img:not(.lit, .stirring) {
  filter: brightness(0.92) saturate(0.85) drop-shadow(0 0 1.5px #dfe4ffb3);
}

button[data-pressed] img {
  scale: 1.08;
}

.stirring {
  animation: hop 1.2s ease-out;
}

[data-on='water'] .stirring {
  animation-name: rock;
}

[data-on='air'] .stirring {
  transform-origin: 50%;
  animation-name: drift;
  animation-timing-function: ease-in-out;
}

@media (prefers-reduced-motion: reduce) {
  .stirring {
    scale: 1.18;
    filter: drop-shadow(0 0 6px #fffbe0) drop-shadow(0 0 14px #ffe27a);
  }
}

@keyframes hop {
  15% {
    rotate: -5deg;
    scale: 1.08 1.14;
  }

  45% {
    rotate: 4deg;
    scale: 1.04 0.97;
  }

  75% {
    rotate: -2deg;
  }
}

@keyframes rock {
  20% {
    rotate: -7deg;
    translate: 0 -5%;
    scale: 1.08;
  }

  50% {
    rotate: 5deg;
    translate: 0 3%;
  }

  78% {
    rotate: -2deg;
  }
}

@keyframes drift {
  30% {
    rotate: -8deg;
    translate: -4% -10%;
    scale: 1.1;
  }

  68% {
    rotate: 5deg;
    translate: 4% 3%;
  }
}
