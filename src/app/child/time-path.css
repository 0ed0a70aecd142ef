:host {
  display: block;
  flex: none;
  width: 100%;
  max-width: 34rem;
  margin-inline: auto;
  --walker: clamp(30px, 5.6vh, 72px);
}

:host(:empty) {
  display: none;
}

.path {
  display: flex;
  align-items: end;
  height: calc(var(--walker) * 1.25);
}

/* Stepping stones, which the buddy leaves behind one by one. */
.ground {
  --at: calc(var(--share) * (100% - var(--walker)));
  position: relative;
  flex: 1;
  height: calc(var(--walker) * 0.24);
}

.ground::before {
  position: absolute;
  inset: 0;
  background: linear-gradient(
    calc(90deg * var(--forward)),
    var(--faint) calc(var(--at) + var(--walker) / 2),
    var(--stone, #d9b47c) 0
  );
  -webkit-mask: radial-gradient(42% 50%, #000 96%, transparent) 0 0 / calc(100% / 12) 100%;
  mask: radial-gradient(42% 50%, #000 96%, transparent) 0 0 / calc(100% / 12) 100%;
  content: '';
}

.play .ground {
  --stone: #74b566;
}

app-buddy,
img {
  position: absolute;
  bottom: 20%;
  inset-inline-start: var(--at);
  width: var(--walker);
}

svg {
  height: 100%;
}

p {
  margin-top: 0.2em;
  font-size: clamp(0.875rem, 4vmin, 1.4rem);
}
