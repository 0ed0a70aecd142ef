/* It fills the big button's own place, so the next task's picture and words stay uncovered. */
:host {
  position: absolute;
  inset: 0 0 -6px;
  display: grid;
  place-items: center;
  overflow: hidden;
  container-type: size;
  border-radius: var(--big-radius);
  background: var(--star);
  color: #fffdf7;
  pointer-events: none;
  animation: glow var(--length) forwards;
}

:host > * {
  grid-area: 1 / 1;
}

.spark {
  font-size: 26cqh;
  opacity: 0;
  animation: scatter var(--length) ease-out;
}

.prize {
  display: flex;
  align-items: center;
  gap: 0.1em;
  font-size: min(42cqh, 17cqw);
  animation: pop var(--length) ease-out;
}

.plate {
  display: grid;
  place-items: center;
  width: 2.1em;
  height: 2.1em;
  border-radius: 50%;
  background: var(--plate);
}

app-picture {
  width: 72%;
}

app-picture.photo {
  width: 94%;
}

.prize app-icon {
  font-size: 1.2em;
  filter: drop-shadow(0 3px 0 #b9811380);
}

b {
  color: #3d3450;
}

:host-context(.older) {
  bottom: 0;
}

:host-context(.older) .spark {
  display: none;
}

:host-context(.older) .prize {
  gap: 0.25em;
  font-size: min(34cqh, 14cqw);
  animation: none;
}

:host-context(.older) .prize app-icon {
  font-size: 1em;
  filter: none;
}

@keyframes glow {
  85% {
    opacity: 1;
  }

  to {
    opacity: 0;
  }
}

@keyframes scatter {
  0%,
  60% {
    opacity: 1;
  }

  from {
    scale: 0.4;
  }

  to {
    translate: calc(cos(var(--angle)) * 48cqw) calc(sin(var(--angle)) * 60cqh);
    rotate: var(--angle);
  }
}

@keyframes pop {
  from {
    scale: 0.5;
  }

  30% {
    scale: 1.12;
  }
}
