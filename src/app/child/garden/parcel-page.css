app-parcel {
  width: min(80cqw, 92cqh, 24rem);
}

h1 {
  font-size: clamp(1.2rem, 6.4vmin, 2.75rem);
}

p {
  color: var(--ink-soft);
  font-size: clamp(0.9rem, 4vmin, 1.5rem);
}

.things {
  --tile: clamp(88px, min(42vw, 24vh), 260px);
  display: flex;
  justify-content: center;
  gap: var(--edge);
  margin-bottom: 8px;
}

@media (orientation: landscape) {
  .things {
    --tile: clamp(88px, min(21vw, 34vh), 260px);
  }
}

.things button {
  position: relative;
  display: grid;
  place-items: center;
  width: var(--tile);
  height: var(--tile);
  border-radius: var(--tile-radius, 22%);
  /* A sky, since white things would vanish on the plate. */
  background: #b5d9ec;
}

.things.space button {
  background: #5558b0;
}

.things img {
  width: 80%;
}

.things button[aria-pressed='true'] {
  outline: 5px solid var(--go);
  outline-offset: -4px;
}

.things button[aria-pressed='true']:focus-visible {
  outline-color: var(--ink);
}

.things app-icon {
  position: absolute;
  top: 6%;
  inset-inline-end: 6%;
  padding: 0.25em;
  border-radius: 50%;
  background: var(--go);
  color: #fff;
  font-size: calc(var(--tile) * 0.15);
}
