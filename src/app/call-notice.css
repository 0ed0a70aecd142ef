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
  margin-inline-end: 0.5em;
  padding-inline-end: 0.5em;
  border-inline-end: 1px solid #fffdf780;
}
