ion-item {
  --padding-start: 0;
  --inner-padding-end: 0;
}

ion-reorder {
  display: grid;
  place-items: center;
  align-self: stretch;
  width: 44px;
  margin: 0;
}

ion-reorder::part(icon) {
  font-size: 30px;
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

small {
  display: block;
  color: var(--soft);
  font-size: 0.8rem;
}
