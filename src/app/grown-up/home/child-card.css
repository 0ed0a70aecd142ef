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
  font-size: 1.25rem;
  font-weight: 600;
}

.who small {
  flex: none;
  margin-inline: auto 2px;
  padding-inline-start: 8px;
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

button.heading {
  min-height: 44px;
  color: var(--soft);
  font-weight: 400;
}

button.first-then {
  border-top: 1px solid var(--line);
  color: inherit;
  font-weight: 600;
}

.first-then small {
  margin-inline: auto 2px;
  font-weight: 400;
}

.more {
  grid-column: 1 / -1;
}

.routine {
  display: grid;
  grid-template-columns: 28px auto auto;
  align-items: center;
  gap: 4px 10px;
}

.routine app-picture {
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

:host(.brief) .who {
  padding-block: 6px;
}

:host(.brief) .today {
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 2px 8px;
  padding-block: 6px 10px;
}

:host(.brief) .heading {
  grid-column: 1 / -1;
  font-size: 0.875rem;
}

:host(.brief) .routine {
  position: relative;
  grid-template-columns: 22px 1fr;
  align-content: start;
  gap: 2px 6px;

  app-picture {
    grid-row: 1;
    width: 22px;
    height: 22px;
  }

  .meter {
    grid-area: 1 / 2;
  }

  small {
    grid-area: 2 / 1 / 3 / 3;
    font-size: 0.75rem;
    text-align: start;
  }
}
