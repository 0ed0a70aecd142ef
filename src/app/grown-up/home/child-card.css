:host(.card) {
  padding: 0;
}

button {
  width: 100%;
  padding: 10px 14px;
  background: none;
  color: inherit;
  font-size: 1rem;
  line-height: 1.25;
  text-align: start;
}

small,
app-icon,
p {
  color: var(--soft);
}

small {
  font-size: 0.875rem;
}

:host > p {
  padding: 12px 14px;
}

.who,
.heading {
  display: flex;
  align-items: center;
}

.who {
  border-bottom: 1px solid var(--line);
}

.who bdi {
  margin-inline-end: auto;
  font-size: 1.25rem;
  font-weight: 600;
}

.who small {
  flex: none;
  margin-inline: 8px 2px;
}

.today {
  display: grid;
  gap: 10px;
  padding-bottom: 14px;
}

.heading {
  justify-content: space-between;
  font-weight: 600;
}

.routine {
  display: grid;
  grid-template-columns: 28px auto auto;
  align-items: center;
  gap: 4px 10px;
}

.routine img {
  grid-row: 1 / 3;
  width: 28px;
  height: 28px;
}

.routine small {
  text-align: end;
}

.meter {
  grid-column: 2 / 4;
}
