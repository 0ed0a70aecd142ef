@import '@ionic/angular/css/core.css';
@import '@ionic/angular/css/normalize.css';
@import '@ionic/angular/css/typography.css';

ion-app {
  --ground: #f7f3ea;
  --row: #fff;
  --overlay: #fff;
  --ink: #2e2a3b;
  --ink-rgb: 46, 42, 59;
  --soft: #625c72;
  --line: #e3ded2;
  --accent: #246449;
  --accent-rgb: 36, 100, 73;
  --on-accent: #fff;
  --warning: #b3261e;

  --ion-background-color: var(--ground);
  --ion-toolbar-background: var(--ground);
  --ion-item-background: var(--row);
  --ion-item-border-color: var(--line);
  --ion-overlay-background-color: var(--overlay);
  --ion-text-color: var(--ink);
  --ion-text-color-rgb: var(--ink-rgb);
  --ion-text-color-step-300: var(--soft);
  --ion-text-color-step-400: var(--soft);
  --ion-text-color-step-450: var(--soft);
  --ion-text-color-step-550: var(--soft);
  --ion-text-color-step-600: var(--soft);
  --ion-background-color-step-150: var(--line);
  --ion-text-color-step-150: var(--ink);
  --ion-color-primary: var(--accent);
  --ion-color-primary-rgb: var(--accent-rgb);
  --ion-color-primary-shade: var(--accent);
  --ion-color-primary-tint: var(--accent);
  --ion-color-primary-contrast: var(--on-accent);
  --ion-color-success: var(--accent);
  --ion-color-danger: var(--warning);
  --ion-color-danger-contrast: var(--on-accent);
  /* Keeps forms a readable width on a tablet. */
  --side: max(0px, (100vw - 44rem) / 2, var(--ion-safe-area-left, 0px), var(--ion-safe-area-right, 0px));
  background: var(--ground);
  color: var(--ink);
  overflow-wrap: anywhere;

  /* A long word that is too much for its line breaks between syllables, where the device has a dictionary. */
  &:not(:lang(en)) {
    -webkit-hyphens: auto;
    hyphens: auto;
    -webkit-hyphenate-limit-before: 5;
    -webkit-hyphenate-limit-after: 5;
    hyphenate-limit-chars: 12 5 5;
  }

  @media (prefers-color-scheme: dark) {
    --ground: #17182a;
    --row: #24263c;
    --overlay: #343652;
    --ink: #eeeaf6;
    --ink-rgb: 238, 234, 246;
    --soft: #b4afc6;
    --line: #3b3d57;
    --accent: #8fd3ae;
    --accent-rgb: 143, 211, 174;
    --on-accent: #17182a;
    --warning: #ffb4ab;
    color-scheme: dark;
  }
}
