/* Headings, notes, cards and lists. */
ion-app h2.section {
  margin: 22px 20px 0;
  color: var(--soft);
  font-size: 0.875rem;
  font-weight: 600;
}

.note,
.problem {
  margin: 8px 20px;
  color: var(--soft);
  font-size: 0.875rem;
  line-height: 1.35;
}

.problem {
  color: var(--warning);
}

.problem:empty {
  margin: 0;
}

.card {
  display: block;
  margin: 16px 16px 8px;
  padding: 12px 14px;
  overflow: hidden;
  border-radius: 14px;
  background: var(--row);
  line-height: 1.35;
}

.card p {
  margin: 0;
}

/* An inset list of plain elements. It looks like Ionic's, and opens in a fraction of the time. */
.rows {
  display: block;
  margin: 8px 16px;
  overflow: hidden;
  border-radius: 14px;
  background: var(--row);
}

.rows > * {
  display: flex;
  align-items: center;
  width: 100%;
  min-height: 48px;
  padding: 0 14px;
  background: var(--row);
  color: inherit;
  font-size: 1rem;
  line-height: 1.25;
  text-align: start;
}

.rows > * + * {
  border-top: 1px solid var(--line);
}

.rows > * > span {
  flex: 1;
  padding-block: 10px;
}

.rows > * > app-icon,
.rows small {
  color: var(--soft);
}

.rows small {
  display: block;
  font-size: 0.8125rem;
}

/* A time or a date, with the device's own picker. */
.rows > label {
  flex-wrap: wrap;
}

.rows > label > input {
  min-height: 44px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  /* WebKit would put the minutes before the hour. */
  direction: ltr;
}

aside.card {
  background: rgb(var(--accent-rgb), 0.1);
  font-size: 0.9375rem;
}

.card .actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: end;
  margin: 0 -8px -10px;
}

/* A bar filled to `--share`, from 0 to 1. */
.meter {
  display: block;
  height: 5px;
  border-radius: 3px;
  background: linear-gradient(var(--accent) 0 0) calc(50% - var(--forward) * 50%) 0 /
    calc(var(--share) * 100%) no-repeat var(--line);
}

.thumb {
  flex: none;
  width: 36px;
  height: 36px;
  margin-inline-end: 14px;
}
