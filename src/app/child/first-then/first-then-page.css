app-turn-avatar {
  margin-inline-end: auto;
}

.pair {
  --large: min(58cqw, 96cqh, 34rem);
  display: flex;
  align-items: center;
  gap: calc(var(--large) * 0.015);
}

.plate {
  position: relative;
  display: grid;
  place-items: center;
  width: calc(var(--large) * 0.54);
  aspect-ratio: 1;
  border-radius: 50%;
  background: var(--plate);
  box-shadow: 0 5px 0 var(--shade);
  transition: width 0.5s ease-in-out;
}

:host-context(.older) .plate {
  box-shadow: 0 0 0 1px var(--shade);
}

.pair:not(.later) .first,
.later .second {
  width: var(--large);
}

app-picture {
  width: 64%;
}

app-picture.photo {
  width: 95%;
}

.later .first app-picture {
  opacity: 0.5;
}

.arrow {
  font-size: calc(var(--large) * 0.14);
}

.first app-icon {
  position: absolute;
  inset-inline-end: 0;
  bottom: 0;
  padding: 0.2em;
  border-radius: 50%;
  background: var(--go);
  color: #fff;
  font-size: calc(var(--large) * 0.14);
}

h1 span {
  display: block;
}

h1 .when,
p {
  font-size: clamp(1rem, 5vmin, 2rem);
}

p {
  margin-top: 0.3em;
}

.screen .big.onward {
  --go: var(--on);
  --go-edge: var(--on-edge);
}

@media (orientation: landscape) {
  .screen .stage {
    flex: 1.5;
  }
}
