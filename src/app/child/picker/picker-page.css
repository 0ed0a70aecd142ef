h1 {
  padding-inline: 0.4em;
  text-align: start;
}

ul {
  --columns: var(--short);
  --rows: var(--long);
  --space: calc(var(--edge) / var(--short) * 1.4);
  --room: calc(min(100cqw / var(--columns) * 1.15, 100cqh / var(--rows), 440px) - var(--space));
  --high: max(64px, var(--room));
  --wide: max(64px, min(100cqw / var(--columns) - var(--space), var(--room) * 1.35));
  --tile: min(var(--high), var(--wide));
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: var(--space);
}

@media (orientation: landscape) {
  ul {
    --columns: var(--long);
    --rows: var(--short);
  }
}

button {
  display: flex;
  flex-direction: column;
  align-items: center;
  width: var(--wide);
  min-height: var(--high);
  padding: calc(var(--tile) * 0.025) calc(var(--tile) * 0.025) calc(var(--tile) * 0.05);
  border-radius: calc(var(--tile) * 0.15);
  font-size: max(12px, 0.7rem, var(--tile) * 0.115);
}

.picture {
  position: relative;
  display: grid;
  flex: 1;
  place-items: center;
  width: 100%;
}

app-ringed-avatar {
  width: calc(var(--tile) * 0.72);
  margin-block: calc(var(--tile) * -0.08);
  border-radius: 50%;
}

/* Each child stands in a corner of their own garden, with their buddy and newest plant. */
.scenic .picture {
  border-radius: calc(var(--tile) * 0.13) calc(var(--tile) * 0.13) 4px 4px;
  background:
    radial-gradient(85% 36% at 50% 100%, #abd48d 99%, transparent), linear-gradient(#c3e6f3, #eef8f2);
}

[data-tint='bedtime'] .scenic :not(.older) > * > .picture {
  background:
    radial-gradient(85% 36% at 50% 100%, #41685e 99%, transparent), linear-gradient(#2b2f5c, #55538a);
}

.scenic app-ringed-avatar {
  width: calc(var(--tile) * 0.56);
  margin: 0;
  background: var(--plate);
  box-shadow: 0 3px 0 var(--shade);
}

app-buddy,
img {
  position: absolute;
  bottom: 4%;
  z-index: 1;
}

app-buddy {
  left: 4%;
  width: 22%;
}

img {
  right: 1%;
  width: 28%;
}

.name {
  max-width: 100%;
  overflow-x: clip;
  line-height: 1.3;
  text-overflow: ellipsis;
  white-space: nowrap;
}

app-dots {
  width: 80%;
  font-size: max(5px, var(--tile) * 0.055);
}
