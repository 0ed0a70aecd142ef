.party {
  --unit: min(100cqw, 100cqh, 44rem);
  position: relative;
  width: var(--unit);
  height: var(--unit);
}

.party > * {
  position: absolute;
}

app-star-arch {
  inset: 0 0 auto;
}

.plate {
  inset: 22% 16% 10%;
  display: grid;
  place-items: center;
  border-radius: 50%;
  background: var(--plate);
  box-shadow:
    0 0 0 calc(var(--unit) * 0.02) var(--star),
    0 0 calc(var(--unit) * 0.12) calc(var(--unit) * 0.04) #ffd54f80;
  animation: arrive 0.8s ease-out;
}

app-picture {
  width: 66%;
}

app-buddy {
  bottom: 0;
  inset-inline-start: 0;
  width: 36%;
}

p {
  margin-top: 0.2em;
  font-size: max(1rem, clamp(1.2rem, 6vmin, 2.5rem) * var(--fit));
}

@keyframes arrive {
  from {
    scale: 0.5;
  }

  70% {
    scale: 1.06;
  }
}

app-picture.photo {
  width: 100%;
}

:host-context(.older) .party {
  --unit: min(62cqw, 86cqh, 24rem);
}

:host-context(.older) .plate {
  inset: 0;
  box-shadow: 0 0 0 calc(var(--unit) * 0.035) var(--star);
  animation: none;
}

:host-context(.older) app-picture:not(.photo) {
  width: 56%;
}
