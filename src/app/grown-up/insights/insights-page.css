.weeks {
  display: flex;
  align-items: center;
  margin: 12px 12px -4px;
}

.weeks .icon-button {
  color: var(--accent);
}

.earlier app-icon {
  rotate: 180deg;
}

.week {
  position: relative;
  flex: 1;
  border-radius: 12px;
  text-align: center;
}

.week:has(:focus-visible) {
  outline: 2px solid var(--accent);
}

/* The device's own date picker, opened by a tap anywhere on the week's name. */
.week input,
.week input::-webkit-calendar-picker-indicator {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  padding: 0;
  opacity: 0;
  cursor: pointer;
}

h2 {
  margin: 2px 0;
  font-size: 1.125rem;
  font-weight: 600;
}

.over-time {
  margin: 24px 20px 0;
}

/* Leaves the buttons clear of the toast that offers Undo. */
app-knows-suggestion {
  display: block;
  padding-bottom: 72px;
}

/* They take the focus only as a place to go on from. */
h2:focus {
  outline: none;
}

h2 app-icon {
  vertical-align: -0.1em;
}

h3 {
  margin: 0 0 4px;
  color: var(--soft);
  font-size: 0.875rem;
  font-weight: 600;
}

small,
.figures p {
  display: block;
  color: var(--soft);
  font-size: 0.8125rem;
  font-weight: 400;
}

.routine {
  display: flex;
  align-items: center;
  margin-top: 10px;
  padding-top: 10px;
  border-top: 1px solid var(--line);
}

.figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8rem, 1fr));
  gap: 12px;
  margin: 12px 16px;
}

.figures .card {
  margin: 0;
}

strong {
  font-size: 1.5rem;
  font-weight: 600;
}

.quiet {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 28px 20px;
  text-align: center;
}

app-buddy {
  width: 120px;
}
