.card {
  position: relative;
  margin-block: 8px 12px;
}

h3 {
  margin: 0;
  color: var(--soft);
  font-size: 0.875rem;
  font-weight: 600;
}

.chart {
  display: flex;
  flex-wrap: wrap;
  row-gap: 14px;
  margin: 10px -8px 0;
  color: var(--soft);
  font-size: 0.75rem;
  line-height: 1.2;
  text-align: center;
  overflow-wrap: normal;
}

/* It wraps by the width of its words, since Android enlarges text without changing a `rem`. */
.half {
  display: grid;
  flex-basis: 0;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
}

.week {
  display: grid;
  grid-template-rows: auto 96px 1fr;
  justify-items: center;
  row-gap: 4px;
}

.flat .week {
  grid-template-rows: 0 auto 1fr;
}

.caption {
  color: var(--ink);
  letter-spacing: -0.03em;
}

.caption:lang(ar) {
  letter-spacing: 0;
}

.bare,
.date {
  width: min-content;
}

.bare {
  align-self: center;
  color: var(--ink);
}

/* Months with no short form would run together. */
.date {
  padding-inline: 2px;
}

.now .date {
  color: var(--ink);
  font-weight: 700;
}

.plot {
  position: relative;
  width: min(68%, 48px);
  overflow: hidden;
  border-radius: 6px;
  background: rgb(var(--accent-rgb), 0.14);
}

.bar,
i {
  background: var(--accent);
}

.bar {
  position: absolute;
  inset: auto 0 0;
  height: calc(100% * var(--share));
}

/* Stripes, so that the two parts differ by more than their shade. */
.later {
  background: repeating-linear-gradient(135deg, var(--accent) 0 1.5px, transparent 1.5px 4px);
}

.card .key {
  display: flex;
  flex-wrap: wrap;
  gap: 2px 14px;
  margin-top: 10px;
  color: var(--soft);
  font-size: 0.8125rem;
}

i {
  display: inline-block;
  width: 0.85em;
  height: 0.85em;
  margin-inline-end: 0.4em;
  border-radius: 3px;
  vertical-align: -0.08em;
}

.card .news {
  margin-top: 10px;
  padding-top: 10px;
  border-top: 1px solid var(--line);
  font-size: 0.9375rem;
}
