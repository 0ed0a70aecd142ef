/* The path to the door, and the sun's way to "Later". As with older.css, the first screen's script need not carry them. */
app-time-path {
  display: block;
  flex: none;
  width: 100%;
  max-width: 34rem;
  margin-inline: auto;
  --walker: clamp(30px, 5.6vh, 72px);
}

app-time-path:empty {
  display: none;
}

app-time-path .path {
  display: flex;
  align-items: end;
  height: calc(var(--walker) * 1.25);
}

/* Stepping stones, which the buddy leaves behind one by one. */
app-time-path .ground {
  --at: calc(var(--share) * (100% - var(--walker)));
  position: relative;
  flex: 1;
  height: calc(var(--walker) * 0.24);
}

app-time-path .ground::before {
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

app-time-path .play .ground {
  --stone: #74b566;
}

app-time-path .ground > * {
  position: absolute;
  bottom: 20%;
  inset-inline-start: var(--at);
  width: var(--walker);
}

app-time-path .path > svg {
  height: 100%;
}

app-time-path p {
  margin-top: 0.2em;
  font-size: clamp(0.875rem, 4vmin, 1.4rem);
}

app-wait-sky {
  --size: min(76cqw, 140cqh, 30rem);
  position: absolute;
  width: var(--size);
  direction: ltr;
  height: calc(var(--size) / 2);
  translate: 0 -4%;
  scale: var(--forward) 1;
}

app-wait-sky .arc {
  height: 100%;
  border: calc(var(--size) * 0.018) dotted var(--faint);
  border-bottom: 0;
  border-radius: var(--size) var(--size) 0 0;
}

app-wait-sky .arm {
  --angle: calc(var(--share) * 150deg);
  position: absolute;
  inset: auto 50% 0 0;
  transform-origin: right;
  rotate: var(--angle);
}

app-wait-sky .arm img,
app-wait-sky .goal {
  position: absolute;
  width: calc(var(--size) * 0.24);
  translate: -50% -50%;
  rotate: calc(var(--angle) * -1);
  scale: var(--forward) 1;
}

app-wait-sky .goal {
  top: 100%;
  left: 100%;
  width: calc(var(--size) * 0.3);
  padding: calc(var(--size) * 0.05);
  border-radius: 50%;
  background: var(--plate);
  box-shadow: 0 3px 0 var(--shade);
}
