.name {
  flex: 1;
  min-width: 0;
  font-size: clamp(1.1rem, 5.4vmin, 2rem);
  line-height: 1.5;
  text-align: start;
}

.name bdi {
  display: block;
  overflow-x: clip;
  text-overflow: ellipsis;
  white-space: nowrap;
}

app-buddy {
  width: min(62cqw, 80cqh, 24rem);
}

.waiting app-buddy {
  width: min(36cqw, 56cqh, 14rem);
  translate: 0 22%;
}

app-timer-ring {
  width: var(--size);
  height: var(--size);
  margin: auto;
}

/* The ring stays clear of the jar's side, or else of its lower corner. */
.scene:has(app-timer-ring):has(app-jar) {
  --most: max(100cqw - max(122px, 36vmin), 71cqw + 71cqh - max(214px, 64vmin));
}

/* On the side away from the jar. */
.medal {
  position: absolute;
  inset-inline-end: calc(50% + min(18cqw, 28cqh));
  color: var(--star);
  font-size: min(28cqw, 36cqh, 11rem);
  translate: 0 max(-28cqw, -28cqh);
  rotate: -12deg;
}

.routine {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 0.35em;
  font-size: clamp(0.88rem, 4.4vmin, 1.6rem);
}

.routine app-picture {
  flex: none;
  width: 1.4em;
  height: 1.4em;
}

.title {
  font-size: max(0.93rem, clamp(1.6rem, 8.4vmin, 3.5rem) * var(--fit));
}

.bubble {
  position: relative;
  max-width: 34rem;
  margin: 0 auto var(--gap);
  padding: 0.6em 0.9em;
  border-radius: 28px;
  font-size: clamp(1.2rem, 6vmin, 2.25rem);
}

.bubble::before {
  position: absolute;
  top: -9px;
  inset-inline-start: calc(50% - 10px);
  width: 20px;
  height: 20px;
  background: inherit;
  rotate: 45deg;
  content: '';
}

.tiles,
.places,
ul {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: var(--gap);
}

.tiles {
  flex-direction: column;
  width: 100%;
  max-width: 34rem;
  margin: 6px auto 0;
}

.places > *,
li {
  display: flex;
  flex: 1;
}

.tile {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 0.1em 0.5em;
  min-width: min-content;
  min-height: calc(var(--control) + 4px);
  padding: 3px;
  border-radius: var(--tile-radius);
  font-size: clamp(0.95rem, 4vmin, 1.5rem);
  overflow-wrap: normal;
}

li .tile {
  flex-flow: column;
  font-size: clamp(0.75rem, 3.4vmin, 1.15rem);
}

/* A name that was typed takes an equal share of the row and two lines, however long it is. */
.typed-name bdi {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
  width: 5em;
  min-width: 100%;
  margin-bottom: -0.15em;
  padding-bottom: 0.15em;
  overflow: hidden;
  text-overflow: ellipsis;
}

.typed-name bdi:lang(ar) {
  margin-bottom: -0.22em;
  padding-bottom: 0.22em;
}

.panel:not(.starting) .places .tile {
  padding-inline: 8px;
  text-align: start;
}

.other {
  background: var(--surface-quiet);
}

.other[data-pressed] {
  background: var(--faint);
}

.badged {
  position: relative;
}

.badged app-picture {
  width: calc(var(--control) * 0.55);
  aspect-ratio: 1;
}

.badged app-icon {
  position: absolute;
  inset-inline-end: -0.8em;
  bottom: 0;
  padding: 0.2em;
  border-radius: 50%;
  background: var(--go);
  color: #fff;
}

.resting app-picture {
  opacity: 0.55;
}

.resting app-icon {
  background: #6f6a94;
}

.other:not(.resting, [data-pressed]) {
  background: var(--surface);
}

/* Beside Start, an outline would be a second call to action. */
.panel:not(.starting) .other:not(.resting) {
  box-shadow: inset 0 0 0 3px var(--go);
}

div[role='status'] {
  position: absolute;
  inset: calc(max(var(--edge), var(--safe-top)) + var(--control) + var(--gap)) var(--edge) auto;
  display: flex;
  pointer-events: none;
}

.kind {
  border: 2px solid var(--faint);
  font-size: clamp(1rem, 5vmin, 1.75rem);
}

.kind.bubble::before {
  inset-block: auto -12px;
  inset-inline: 22% auto;
  border: inherit;
  border-width: 0 2px 2px 0;
}

.finished app-icon {
  background: var(--star);
  color: #3d3450;
}

@media (orientation: landscape) {
  .bubble::before {
    top: calc(50% - 10px);
    inset-inline-start: -9px;
  }
}

/* With little height, the places and the other routines share one row under Start. */
@media (max-height: 700px) {
  .starting .tiles {
    flex-flow: row wrap;
    gap: 4px;
  }

  .starting .places,
  .starting ul {
    flex: 1;
    flex-wrap: nowrap;
    gap: 4px;
  }

  .starting .tile {
    flex-flow: column;
    padding-inline: 0;
    border-radius: 14px;
    font-size: clamp(max(12px, 0.7rem), 3.4vmin, 0.9rem);
    line-height: 0.95;
  }

  .starting .tile:lang(ar) {
    line-height: 1.1;
  }

  /* Long words in one tile must not squeeze the next. */
  .starting li bdi {
    min-width: 64px;
  }

  .starting .typed-name bdi {
    width: max(5em, 64px);
    min-width: 100%;
  }

  .starting .tile > :first-child {
    --control: 54px;
  }

  /* Five are too many for one row, so the garden goes up beside Start. */
  .screen .starting.crowded {
    flex-flow: row wrap;
    place-content: center;
    column-gap: 4px;
  }

  .starting.crowded > :first-child {
    width: 100%;
  }

  .starting.crowded :is(.tiles, .places) {
    display: contents;
  }

  .screen .starting.crowded .big {
    flex: 99 1 calc(100% - 76px);
    max-width: none;
    margin-bottom: 3px;
  }

  .starting.crowded .places .tile {
    flex: 1 0 64px;
  }

  .starting.crowded .places .tile:first-child {
    margin-bottom: 3px;
  }

  .starting.crowded ul {
    flex: 3 0 200px;
    flex-wrap: wrap;
  }
}

/* On the smallest phones, sideways, the picture and the jar stand side by side. */
@media (orientation: landscape) and (max-height: 340px) {
  .screen .spread .panel {
    flex: 1.35;
  }

  .screen .spread .panel:is(.crowded, :has(.long)) {
    flex: 1.6;
  }

  .scene:has(app-jar) .stage {
    --control: 36px;
    --most: 100cqw;
    margin-inline-end: 58px;
  }

  .starting .routine bdi {
    min-width: 0;
    overflow-x: clip;
    line-height: 1.3;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  .panel:not(.starting) .routine {
    font-size: 0.75rem;
  }

  .panel:not(.starting) .title {
    font-size: max(0.93rem, 1.35rem * var(--fit));
  }
}
