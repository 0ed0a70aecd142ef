section {
  margin-block: 16px 20px;
}

section ion-button {
  margin-inline: 16px;
}

.avatar {
  scale: 1.25;
}

ion-label h2 {
  font-size: 1.25rem;
  font-weight: 600;
}

ion-footer {
  padding: 8px calc(var(--side) + 14px) calc(8px + var(--ion-safe-area-bottom, 0px));
  border-top: 1px solid var(--line);
  background: var(--ground);
}

ion-footer ion-button {
  min-height: 52px;
  font-size: 1.05rem;
}

/* Lines break between facts, never inside a time range. */
.facts {
  display: flex;
  flex-wrap: wrap;
  column-gap: 0.3em;
}
