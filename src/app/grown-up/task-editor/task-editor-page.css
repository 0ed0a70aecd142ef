.card.steps {
  margin-top: 8px;
  padding: 0;
}

.step {
  display: grid;
  grid-template: 'picture name actions' auto 'picture words actions' auto / auto minmax(0, 1fr) auto;
  align-items: center;
  column-gap: 10px;
  padding-inline: 10px 2px;
}

/* Its three buttons share the name's line, which leaves the words the row's whole width. */
.step.open {
  grid-template-areas: 'picture name actions' 'picture words words';
}

.step-name {
  grid-area: name;
  align-self: end;
  margin-block: 8px -8px;
  color: var(--soft);
  font-size: 0.8125rem;
}

.step-actions {
  display: flex;
  grid-area: actions;
}

.step:not(:first-child) {
  border-top: 1px solid var(--line);
}

.step ion-input[class] {
  --highlight-color-focused: var(--accent);
  --highlight-color-valid: var(--accent);
  --highlight-height: 0;
  --border-color: transparent;
  grid-area: words;
  margin-bottom: 2px;
  min-width: 0;
  min-height: 44px;
}

.step-picture {
  position: relative;
  display: grid;
  grid-area: picture;
  place-items: center;
  width: 48px;
  height: 48px;
  padding: 0;
  border-radius: 50%;
  background: var(--ground);
}

.step-picture app-picture {
  width: 70%;
}

.step-picture app-picture.photo {
  width: 100%;
}

.step-picture app-icon {
  position: absolute;
  inset-inline-end: -3px;
  bottom: -1px;
  padding: 3px;
  border-radius: 50%;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 13px;
}

.step-media {
  --card-inset: 8px;
  display: flow-root;
  background: rgb(var(--accent-rgb), 0.1);
}

.step-media .text-button {
  margin: -8px 10px;
}

.stars {
  grid-template-columns: repeat(3, 1fr);
}

.stars label {
  flex-direction: row;
  color: #e0a012;
  font-size: 22px;
}
