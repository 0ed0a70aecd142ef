ul {
  --columns: 2;
  --rows: 3;
  --between: calc(var(--gap) + 3px);
  --room-across: calc((100cqw - (var(--columns) - 1) * var(--between)) / var(--columns) - 1px);
  --room-down: calc((100cqh - (var(--rows) - 1) * var(--between)) / var(--rows) - 1px);
  --width: min(var(--room-across), var(--room-down) * 1.4);
  --height: min(var(--room-down), var(--room-across) * 1.05);
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: var(--between);
  width: calc(var(--columns) * var(--width) + (var(--columns) - 1) * var(--between) + 1px);
}

@container (aspect-ratio > 1.15) {
  ul {
    --columns: 3;
    --rows: 2;
  }
}

button {
  --frame: clamp(4px, var(--width) * 0.035, 10px);
  --radius: var(--tile-radius, calc(var(--width) * 0.12));
  position: relative;
  display: flex;
  flex-direction: column;
  width: var(--width);
  height: var(--height);
  padding: var(--frame) var(--frame) 0;
  border-radius: var(--radius);
}

.view {
  position: relative;
  flex: 1;
  width: 100%;
  overflow: hidden;
  border-radius: calc(var(--radius) - var(--frame));
  container-type: size;
}

.lawn {
  background:
    radial-gradient(90% 50% at 30% 100%, #9fce80 99%, transparent),
    radial-gradient(95% 62% at 80% 100%, #b9dc98 99%, transparent), linear-gradient(#b9e2f2, #f4f9e6 60%);
}

:host-context([data-tint='bedtime']) .lawn {
  background:
    radial-gradient(90% 50% at 30% 100%, #6f9878 99%, transparent),
    radial-gradient(95% 62% at 80% 100%, #82a58c 99%, transparent), linear-gradient(#33376e, #8d82bd 60%);
}

:host-context([data-tint='bedtime']) .plant {
  filter: brightness(0.8) saturate(0.8);
}

img {
  position: absolute;
}

.place {
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.own {
  top: 4%;
  right: 3%;
  width: min(30cqw, 40cqh);
  aspect-ratio: 1;
  padding: 3%;
  border-radius: 50%;
  background: var(--plate);
  object-fit: contain;
}

.plant {
  bottom: 14%;
  left: 50%;
  width: min(66cqw, 82cqh);
  translate: -50%;
}

.plant:not(:first-child) {
  bottom: 3%;
  left: 19%;
  width: min(38cqw, 52cqh);
}

.plant:last-child {
  left: 81%;
}

.name {
  flex: none;
  width: 100%;
  padding-block: 0.15em 0.2em;
  overflow-x: clip;
  font-size: clamp(0.8rem, var(--width) * 0.1, 1.5rem);
  text-overflow: ellipsis;
  white-space: nowrap;
}

li button.raised[aria-pressed='true'] {
  outline: 5px solid var(--go);
  outline-offset: -2px;
}

li button.raised[aria-pressed='true']:focus-visible {
  outline-color: var(--ink);
}

app-icon {
  position: absolute;
  top: var(--frame);
  inset-inline-end: var(--frame);
  z-index: 2;
  padding: 0.25em;
  border-radius: 50%;
  background: var(--go);
  color: #fff;
  font-size: calc(var(--width) * 0.15);
}
