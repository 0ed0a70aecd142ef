/* Ionic's own parts, as this app uses them. */
ion-content {
  --ion-safe-area-left: 0px;
  --ion-safe-area-right: 0px;
  --padding-start: var(--side);
  --padding-end: var(--side);
  --padding-bottom: calc(24px + var(--ion-safe-area-bottom, 0px));
}

ion-app ion-button {
  min-height: 44px;
  letter-spacing: 0;
  text-transform: none;
  --border-radius: 12px;
  --box-shadow: none;
}

ion-app ion-button[fill='outline'] {
  --border-width: 1px;
}

/* The tap guard: something has just changed under the finger. */
.asleep ion-app::after {
  position: fixed;
  inset: 0;
  z-index: 100000;
  content: '';
}

ion-app :is(button, ion-button, ion-back-button, ion-item[button])[data-pressed] {
  opacity: 0.7;
}

ion-content > ion-button {
  margin: 16px;
}

ion-app ion-list.list-inset[inset] {
  margin-block: 8px;
  padding: 0;
  border-radius: 14px;
}

/* The page shows the name elsewhere. Ionic reads `aria-label` only once, so a name that changes stays a label. */
ion-input.named-outside .label-text-wrapper {
  display: none;
}

ion-app ion-toast {
  --background: var(--ink);
  --color: var(--ground);
  --button-color: var(--ground);
  /* The footer's height takes in the safe area, which the toast already keeps clear of. */
  translate: 0 min(0px, var(--ion-safe-area-bottom, 0px) - var(--footer, 0px));
}

/* A page's last control can be scrolled clear of the toast. */
ion-app:has(> ion-toast:not(.overlay-hidden)) ion-content {
  --padding-bottom: calc(24px + 5rem + var(--ion-safe-area-bottom, 0px));
}

ion-toast::part(button) {
  font-weight: 700;
}

/* Names and titles are typed in their own direction, and start under their label. */
ion-input .native-input[type='text'] {
  unicode-bidi: plaintext;
  text-align: -webkit-match-parent;
  text-align: match-parent;
}

/* A small phone leaves a title as little as 140 px between its buttons, so it may take a second line. */
@media (max-width: 375px) {
  ion-title bdi {
    display: -webkit-box;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
    overflow: hidden;
    font-size: 0.9em;
    line-height: 1.2;
    white-space: normal;
  }

  ion-title bdi:lang(ar) {
    line-height: 1.45;
  }
}

ion-app :is(ion-toggle, ion-checkbox)::part(label) {
  white-space: normal;
}

/* A title hides what overflows its line, and a hamza stands above it. */
ion-title:lang(ar) {
  line-height: 1.7;
}

/* Ionic spaces its letters, which would pull joined ones apart. */
ion-app:lang(ar) :is(ion-title, ion-back-button, ion-toast, ion-alert *),
ion-app:lang(ar) ion-toast::part(button) {
  letter-spacing: 0;
}

ion-app ion-item ion-input[class] {
  --highlight-color-focused: var(--accent);
  --highlight-color-valid: var(--accent);
  --border-color: transparent;
}

:is(ion-item ion-input, ion-input.named-outside) .input-bottom:has(.error-text:not(:empty)) {
  padding-bottom: 8px;
}

ion-button app-icon {
  margin-inline-end: 0.4em;
}

ion-app ion-list.list-inset.apart {
  margin-top: 16px;
}

ion-app ion-footer {
  padding: 8px calc(var(--side) + 14px) calc(8px + var(--ion-safe-area-bottom, 0px));
  border-top: 1px solid var(--line);
  background: var(--ground);
}

ion-app ion-footer ion-button {
  min-height: 52px;
  font-size: 1.05rem;
}
