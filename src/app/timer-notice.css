:host(.showing) {
  --picture: clamp(30px, 6vh, 64px);
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 0.6em;
  padding: max(0.25em, var(--safe-top)) max(0.6em, var(--safe-right)) 0.25em max(0.6em, var(--safe-left));
  background: #3a5f8c;
  color: #fffdf7;
  font:
    700 clamp(0.75rem, 4vmin, 1.5rem) / 1.15 Andika,
    system-ui,
    sans-serif;
}

:host(.showing.older) {
  background: #3b5880;
  font-family: var(--older-type);
}

img,
app-avatar,
app-picture {
  flex: none;
  display: grid;
  box-sizing: border-box;
  width: var(--picture);
  height: var(--picture);
  padding: calc(var(--picture) * 0.12);
  border-radius: 50%;
  background: #fffdf7;
}

/* A short name keeps its width, and only long ones share what is left. */
.names {
  display: grid;
  flex: none;
  grid-auto-columns: max-content minmax(0, max-content);
  grid-auto-flow: column;
  align-items: center;
  gap: 0.25em;
  max-width: 40%;
}

:host(.several) {
  --picture: clamp(24px, 4.4vh, 56px);
  flex-wrap: wrap;
  row-gap: 0.15em;
}

:host(.several) .names {
  max-width: 100%;
  font-size: 0.85em;
}

bdi + app-avatar {
  margin-inline-start: 0.3em;
}

bdi {
  min-width: 0;
  overflow-x: clip;
  font-size: 1.2em;
  line-height: 1.4;
  text-overflow: ellipsis;
  white-space: nowrap;
}

p {
  display: flex;
  align-items: center;
  gap: 0.5em;
  margin: 0;
}
