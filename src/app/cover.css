/* A page of a few words under the buddies: Welcome, and the page for data that would not open. */
.stage {
  display: flex;
  justify-content: center;
}

app-buddy {
  width: min(60cqw, 80cqh, 22rem);
}

app-buddy:not(:only-child) {
  width: min(37cqw, 70cqh);
  margin-inline: -3cqw;
}

p {
  max-width: 32rem;
  margin-inline: auto;
  font-size: clamp(1rem, 4.4vmin, 1.6rem);
  line-height: 1.3;
}

.big {
  margin-top: var(--gap);
}
