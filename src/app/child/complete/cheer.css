.praise {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--edge);
  margin-top: var(--gap);
  font-size: clamp(0.95rem, 4.6vmin, 1.75rem);
}

app-jar + div {
  text-align: start;
}

app-jar {
  flex: none;
  width: clamp(64px, 21vmin, 140px);
}

.stars {
  display: inline-flex;
  align-items: center;
  gap: 0.3em;
  margin-top: 0.5em;
  padding-block: 0.3em;
  padding-inline: 0.5em 0.8em;
  border-radius: 2em;
}

.stars app-icon {
  color: var(--star);
  font-size: 1.5em;
}

/* On the smallest phones, sideways, the news takes room from the picture. */
@media (orientation: landscape) and (max-height: 340px) {
  .screen .spread .panel:has(app-jar) {
    flex: 1.9;
  }
}
