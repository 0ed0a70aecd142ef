:host {
  display: flex;
  min-width: 0;
}

.tag {
  display: flex;
  align-items: center;
  gap: calc(var(--control) * 0.1);
  min-width: var(--control);
  height: var(--control);
  border-radius: var(--control);
  /* A longer name shrinks before it is cut short. */
  font-size: calc(var(--control) * clamp(0.24, 1.9 / var(--letters), 0.38));
}

button.tag {
  padding-inline: calc(var(--control) * 0.12) calc(var(--control) * 0.18);
}

app-avatar {
  flex: none;
  width: calc(var(--control) * 0.92);
}

button app-avatar {
  width: calc(var(--control) * 0.76);
}

bdi {
  min-width: 0;
  overflow-x: clip;
  line-height: 1.3;
  text-overflow: ellipsis;
  white-space: nowrap;
}

:host-context(.older) .tag {
  border-radius: var(--big-radius);
}

:host-context(.older) app-avatar {
  width: calc(var(--control) * 0.66);
}
