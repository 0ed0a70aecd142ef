:host(.showing:not(.older)) {
  background: #2f6b52;
}

p,
p > span {
  min-width: 0;
}

.routines {
  display: flex;
}

.routines bdi {
  line-height: 1.25;
}

.routines bdi:not(:last-child) {
  margin-inline-end: 0.6em;
}
