:host {
  position: absolute;
  top: 0;
  left: 50%;
  z-index: 2;
  display: grid;
  place-items: center;
  color: var(--star);
  font-size: clamp(28px, 8vmin, 52px);
  translate: -50% -50%;
  pointer-events: none;
}

:host > *,
.prize > * {
  grid-area: 1 / 1;
}

.spark {
  opacity: 0;
  animation: scatter var(--length) ease-out;
}

.prize {
  display: grid;
  place-items: center;
  animation: rise var(--length) ease-out forwards;
}

.prize app-icon {
  font-size: 3.4em;
}

b {
  padding-top: 0.15em;
  color: #3d3450;
}

@keyframes scatter {
  0%,
  60% {
    opacity: 1;
  }

  from {
    transform: rotate(var(--angle)) translateY(-1em) scale(0.5);
  }

  to {
    transform: rotate(var(--angle)) translateY(-4.6em);
  }
}

@keyframes rise {
  from {
    scale: 0.6;
  }

  30% {
    scale: 1.1;
  }

  80% {
    opacity: 1;
  }

  to {
    opacity: 0;
    translate: 0 -1.6em;
  }
}
