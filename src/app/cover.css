/* A page of a few words under the buddies: Welcome, and the page for data that would not open. */
.screen .stage {
  display: flex;
  align-items: end;
  justify-content: center;
}

/* The buddies keep their places. */
:host-context([dir='rtl']) .stage {
  flex-direction: row-reverse;
}

.sun {
  position: absolute;
  top: 4cqh;
  inset-inline-end: 4cqw;
  width: min(30cqw, 32cqh);
}

.screen .panel {
  padding-block: 2vh;
}

@media (orientation: portrait) and (min-height: 700px) {
  h1 {
    font-size: 12vmin;
  }

  .screen .big {
    margin-top: 5vh;
  }
}

@media (orientation: landscape) {
  .screen .stage {
    align-items: center;
  }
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
  text-wrap: balance;
}

.big {
  margin-top: var(--gap);
  padding-inline: 8px;
}

/* A way for grown-ups, too plain to draw a child from the big button. */
.aside {
  flex: none;
  align-self: center;
  min-height: var(--control);
  padding: 0 1em;
  font-size: clamp(1rem, 3vmin, 1.3rem);
  text-decoration: underline;
  text-underline-offset: 0.2em;
}

.aside[data-pressed] {
  opacity: 0.6;
}

@media (max-height: 600px) {
  p {
    font-size: 0.875rem;
  }
}

/* On the smallest phones, sideways, the words take room from the buddies. */
@media (orientation: landscape) and (max-height: 340px) {
  .screen .spread .panel {
    flex: 1.9;
  }
}

@media (max-height: 400px) {
  .screen .panel {
    gap: 5px;
    padding-block: 0;
  }

  p {
    line-height: 1.2;
  }
}
