.rows > div {
  padding: 0;
}

ion-reorder {
  display: grid;
  place-items: center;
  align-self: stretch;
  width: 44px;
  flex: none;
  color: var(--soft);
  font-size: 20px;
}

.task {
  display: flex;
  flex: 1;
  align-items: center;
  min-width: 0;
  padding: 10px 0;
  background: none;
  color: inherit;
  font-size: 1rem;
  line-height: 1.25;
  text-align: start;
}

.task[data-pressed] {
  opacity: 0.6;
}

.thumb {
  margin-inline-end: 10px;
}
