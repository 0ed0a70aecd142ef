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

ion-app h2.section {
  margin: 22px 20px 0;
  color: var(--soft);
  font-size: 0.875rem;
  font-weight: 600;
}

.note,
.problem {
  margin: 8px 20px;
  color: var(--soft);
  font-size: 0.875rem;
  line-height: 1.35;
}

.problem {
  color: var(--warning);
}

.problem:empty {
  margin: 0;
}

.card {
  display: block;
  margin: 16px 16px 8px;
  padding: 12px 14px;
  overflow: hidden;
  border-radius: 14px;
  background: var(--row);
  line-height: 1.35;
}

.card p {
  margin: 0;
}

/* An inset list of plain elements. It looks like Ionic's, and opens in a fraction of the time. */
.rows {
  display: block;
  margin: 8px 16px;
  overflow: hidden;
  border-radius: 14px;
  background: var(--row);
}

.rows > * {
  display: flex;
  align-items: center;
  width: 100%;
  min-height: 48px;
  padding: 0 14px;
  background: var(--row);
  color: inherit;
  font-size: 1rem;
  line-height: 1.25;
  text-align: start;
}

.rows > * + * {
  border-top: 1px solid var(--line);
}

.rows > * > span {
  flex: 1;
  padding-block: 10px;
}

.rows > * > app-icon,
.rows small {
  color: var(--soft);
}

.rows small {
  display: block;
  font-size: 0.8125rem;
}

/* A time or a date, with the device's own picker. */
.rows > label {
  flex-wrap: wrap;
}

.rows > label > input {
  min-height: 44px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

aside.card {
  background: rgb(var(--accent-rgb), 0.1);
  font-size: 0.9375rem;
}

.card .actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: end;
  margin: 0 -8px -10px;
}

/* A bar filled to `--share`, from 0 to 1. */
.meter {
  display: block;
  height: 5px;
  border-radius: 3px;
  background: linear-gradient(var(--accent) 0 0) 0 0 / calc(var(--share) * 100%) no-repeat var(--line);
}

.secret input {
  -webkit-text-security: disc;
}

ion-app ion-toast {
  --background: var(--ink);
  --color: var(--ground);
  --button-color: var(--ground);
}

ion-toast::part(button) {
  font-weight: 700;
}

.thumb {
  flex: none;
  width: 36px;
  height: 36px;
  margin-inline-end: 14px;
}

/* Right-to-left names and titles are typed in their own direction. */
ion-input input[type='text'] {
  unicode-bidi: plaintext;
}

ion-app ion-item ion-input[class] {
  --highlight-color-focused: var(--accent);
  --highlight-color-valid: var(--accent);
  --border-color: transparent;
}

ion-item ion-input .input-bottom:has(.error-text:not(:empty)) {
  padding-bottom: 8px;
}

/* A group of native radio buttons or check boxes, shown as tiles. */
.choices {
  display: grid;
  gap: 4px;
  margin: 8px 16px;
  padding: 8px;
  border-radius: 14px;
  background: var(--row);
}

.choices label {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 2px;
  min-height: 44px;
  padding: 4px 2px;
  border: 2px solid transparent;
  border-radius: 12px;
  font-size: 0.875rem;
  text-align: center;
}

.choices input {
  position: absolute;
  inset: -2px;
  width: auto;
  height: auto;
  margin: 0;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}

.choices img {
  width: 44px;
  height: 44px;
}

.choices label[data-pressed],
.choices label:has(:checked) {
  background: rgb(var(--accent-rgb), 0.14);
}

.choices label:has(:checked) {
  border-color: var(--accent);
}

.choices label:has(:disabled) img {
  opacity: 0.25;
}

/* All seven days share a row, unless the text is enlarged. */
.choices.week {
  grid-template-columns: repeat(auto-fit, minmax(2.25rem, 1fr));
  gap: 2px;
  padding: 4px;
}

.choices.week label {
  padding-inline: 0;
  font-size: 0.8125rem;
  white-space: nowrap;
}

.text-button {
  flex: none;
  min-height: 44px;
  padding-inline: 10px 4px;
  background: none;
  color: var(--accent);
  font-size: 0.875rem;
  font-weight: 600;
}

.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: none;
  color: var(--soft);
  font-size: 20px;
}

.icon-button[data-pressed] {
  background: var(--line);
}

.icon-button[aria-disabled='true'] {
  opacity: 0.3;
}

ion-button app-icon {
  margin-inline-end: 0.4em;
}

ion-app ion-list.list-inset.apart {
  margin-top: 16px;
}
