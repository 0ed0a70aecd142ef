:host {
  justify-content: center;
  padding-bottom: 8vh;
}

/* Keeps the question and its field above the on-screen keyboard. */
:host(.typing) {
  justify-content: start;
  padding-bottom: 0;
}

@media (orientation: landscape) {
  :host(.typing) {
    align-items: start;
  }
}

h1 {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 0.3em;
  font-size: clamp(1.1rem, 4.6vmin, 1.75rem);
}

.question {
  display: grid;
  align-items: center;
  min-height: 2.4em;
  font-size: clamp(1.5rem, 7.6vmin, 3rem);
}

.hint {
  min-height: 1.5em;
}

.answers,
.typed,
.pause {
  display: grid;
  width: 100%;
  max-width: 28rem;
  margin-inline: auto;
}

.answers {
  grid-template-columns: 1fr 1fr;
  gap: 14px;
}

.answers button,
.pause {
  min-height: clamp(72px, 22vmin, 120px);
  border-radius: 24px;
  font-size: 2rem;
}

.pause {
  place-items: center;
  padding-inline: 12px;
  font-size: 1.25rem;
}

.typed {
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: end;
  gap: 12px;
}

label {
  text-align: start;
}

input {
  width: 100%;
  height: 72px;
  margin-top: 8px;
  border: 2px solid var(--ink);
  border-radius: 20px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 2rem;
  text-align: center;
  -webkit-user-select: text;
  user-select: text;
}

.passed {
  font-size: 3rem;
}

.typed .big {
  min-height: 66px;
  margin-bottom: 6px;
  padding-inline: 0.8em;
  border-radius: 20px;
  font-size: 1.25rem;
}

.forgot {
  align-self: center;
  min-height: var(--control);
  padding-inline: 1em;
  text-decoration: underline;
}
