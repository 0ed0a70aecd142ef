app-jar {
  width: min(70cqw, 60cqh, 24rem);
}

/* As tall for one reward as for another, so that a pick moves nothing under the finger. */
.words {
  display: grid;
  align-content: center;
  min-height: clamp(3.6rem, 19vmin, 7rem);
}

h1 {
  font-size: max(1rem, clamp(1.4rem, 7.6vmin, 3.25rem) * var(--fit));
}

p {
  font-size: clamp(0.9rem, 4.4vmin, 1.6rem);
}

.goals {
  --tile: clamp(64px, 20vmin, 124px);
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: var(--gap);
  width: 100%;
  max-width: calc(4 * var(--tile) + 3 * var(--gap) + 1px);
  margin: 0 auto 8px;
}

.goals button {
  display: grid;
  place-items: center;
  width: var(--tile);
  height: var(--tile);
  border-radius: 26%;
  background: var(--plate);
}

app-picture {
  width: 72%;
}

app-picture.photo {
  width: 82%;
}

/* Only words tell these apart, so they take the row's spare width and a second line. */
.goals .alike {
  flex-grow: 1;
  align-content: center;
  max-width: calc(var(--tile) * 1.5);
  overflow: hidden;
  border-radius: calc(var(--tile) * 0.26);
}

.alike app-picture {
  width: calc(var(--tile) * 0.46);
}

bdi {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
  max-width: calc(100% - 10px);
  margin-bottom: -0.15em;
  padding-bottom: 0.15em;
  overflow: hidden;
  color: #3d3450;
  font-size: max(12px, var(--tile) * 0.14);
  line-height: var(--leading, 1.1);
  overflow-wrap: normal;
  text-overflow: ellipsis;
}

.goals button[aria-pressed='true'] {
  box-shadow:
    inset 0 0 0 5px var(--go),
    0 3px 0 var(--shade);
}

.goals .more {
  background: var(--on);
  color: #fff;
  font-size: calc(var(--tile) * 0.5);
}

.more[data-pressed] {
  translate: 0 3px;
}

@media (orientation: landscape) and (max-height: 500px) {
  .goals {
    --tile: 64px;
  }

  .screen .panel {
    flex: 1.7;
  }
}

:host-context(.older) app-jar {
  width: min(42cqw, 56cqh, 15rem);
}

:host-context(.older) .goals button {
  border-radius: var(--tile-radius);
}

:host-context(.older) .goals button[aria-pressed='true'] {
  box-shadow: inset 0 0 0 4px var(--go);
}
