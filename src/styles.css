@import '@ionic/angular/css/structure.css';
@import './fonts.css';
@import './journeys.css';
@import './older.css';

/* Follows the text size chosen on iOS. Other browsers ignore it. */
@supports (-webkit-touch-callout: none) {
  html {
    font: -apple-system-body;
  }
}

app-root {
  --safe-top: env(safe-area-inset-top);
  --safe-right: env(safe-area-inset-right);
  --safe-bottom: env(safe-area-inset-bottom);
  --safe-left: env(safe-area-inset-left);
}

/* Multiplies whatever has no logical form, such as a shift or an angle. Android's oldest WebView has no `:dir()`. */
html {
  --forward: 1;
}

html[dir='rtl'] {
  --forward: -1;
}

[dir='rtl'] app-icon:is([name='back'], [name='next'], [name='onward'], [name='skip'], [name='list']) svg {
  transform: scaleX(-1);
}

/* Pictures do not flip. */
app-garden-scene,
app-garden-thumbnail,
app-place-scene,
app-place-glimpse,
app-parcel,
app-jar {
  direction: ltr;
}

/* A name keeps its own direction, but lines up with what is around it. */
:where(bdi, [dir='auto']) {
  text-align: -webkit-match-parent;
  text-align: match-parent;
}

/* Arabic's dots and tails like more room between lines than Latin letters do, where there is any. */
@media (min-height: 601px) {
  html:lang(ar) {
    --leading: 1.3;
  }
}

/* A screen with room for a notice above it. */
.banded {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
}

.banded > div {
  position: relative;
  flex: 1;
}

.banded > :is(app-notice-band, .showing) ~ div {
  --safe-top: 0px;
}

/* On a short screen the margins make that room. */
@media (max-height: 600px) {
  .banded > :is(app-notice-band, .showing) ~ div .screen {
    --gap: 2px;
    padding-top: 2px;
  }
}

@media (max-height: 400px) {
  .banded > :is(app-notice-band, .showing) ~ div .screen {
    padding-bottom: max(8px, var(--safe-bottom));
  }
}

#first-word {
  visibility: hidden;
  font:
    700 1rem Andika,
    system-ui,
    sans-serif;
}

.started ~ :is(#splash, #first-word) {
  display: none;
}

/* A picture-book page: child mode, Welcome and the gate. */
.screen {
  --sky-top: #ffe7c2;
  --sky-low: #fff8e8;
  --hill-far: #e3edc0;
  --hill-near: #d0e4ac;
  --ink: #3d3450;
  --surface: #fffdf7;
  --surface-quiet: #f1f5df;
  --plate: #fffdf7;
  --shade: #5a46201f;
  --faint: #3d345024;
  --go: #2f7d5b;
  --go-edge: #225f45;
  --on: #3a6ea5;
  --on-edge: #2a5380;
  --star: #ffc53d;
  --control: 64px;
  --gap: clamp(6px, 1.6vmin, 16px);
  --edge: clamp(8px, 3.4vmin, 32px);
  --big-radius: 36px;
  --tile-radius: 22px;

  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: var(--gap);
  padding: max(var(--edge), var(--safe-top)) max(var(--edge), var(--safe-right))
    calc(clamp(12px, 4.4vh, 56px) + var(--safe-bottom)) max(var(--edge), var(--safe-left));
  /* Scrolls only when text is enlarged. */
  overflow: hidden auto;
  scroll-padding-bottom: 35%;
  background:
    radial-gradient(90% 17% at 12% 100%, var(--hill-near) 99.5%, transparent),
    radial-gradient(95% 23% at 88% 100%, var(--hill-far) 99.5%, transparent),
    linear-gradient(var(--sky-top), var(--sky-low) 80%);
  color: var(--ink);
  font:
    700 1rem / var(--leading, 1.15) Andika,
    system-ui,
    sans-serif;
  text-align: center;
  /* A resting thumb and a tapping finger must not add up to a pinch. */
  touch-action: pan-y;
  overflow-wrap: anywhere;
  -webkit-user-select: none;
  user-select: none;
}

.screen[data-tint='afterSchool'] {
  --sky-top: #cdeaf2;
  --sky-low: #f4f9ea;
  --shade: #20505a1f;
}

.screen[data-tint='bedtime'] {
  --sky-top: #1f2242;
  --sky-low: #35365f;
  --hill-far: #2e3c58;
  --hill-near: #293a4f;
  --ink: #ece6f7;
  --surface: #454673;
  --surface-quiet: #384063;
  --plate: #d9d3e6;
  --shade: #0000002e;
  --faint: #ffffff2e;
  --go: #3a745f;
  --go-edge: #284f42;
  --star: #efc260;
}

:where(.screen) :where(h1, h2, p, ul) {
  margin: 0;
  padding: 0;
  list-style: none;
}

:where(.screen) h1 {
  font-size: clamp(1.5rem, 7.6vmin, 3.25rem);
}

:where(.screen) img {
  display: block;
  pointer-events: none;
}

:where(.screen) button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  overflow-wrap: normal;
  cursor: pointer;
}

:where(.screen) :focus-visible {
  outline: 3px solid var(--ink);
  outline-offset: 2px;
}

.screen .bar {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: space-between;
  gap: var(--gap);
}

/* Takes the room that is left, and lets what is inside it size itself by that room. */
.screen .stage {
  position: relative;
  display: grid;
  flex: 1;
  place-items: center;
  min-height: 132px;
  container-type: size;
}

/* A stage with room for something under it, or in its corner. */
.screen .spread > .scene {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
}

.screen .raised {
  background: var(--surface);
  box-shadow: 0 3px 0 var(--shade);
}

.screen .round {
  display: grid;
  flex: none;
  place-content: center;
  justify-items: center;
  width: var(--control);
  height: var(--control);
  border-radius: 50%;
  font-size: calc(var(--control) * 0.47);
}

.screen button.raised[data-pressed],
.screen .big[data-pressed] {
  translate: 0 3px;
  box-shadow: none;
}

.screen .big {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  flex-wrap: wrap;
  align-content: center;
  gap: 0 0.35em;
  width: 100%;
  max-width: 34rem;
  min-height: 112px;
  margin-inline: auto;
  border-radius: var(--big-radius);
  background: var(--go);
  box-shadow: 0 6px 0 var(--go-edge);
  color: #fff;
  font-size: clamp(1.75rem, 8.6vmin, 2.75rem);
}

/* Enlarged text scrolls under the big button, which stays in view. */
.screen .panel > :is(.big, app-task-buttons) {
  position: sticky;
  bottom: var(--overhang, 0);
  z-index: 2;
}

/* A sleeping button fades a little, and wakes gently. */
.screen .big[aria-disabled='true'] {
  filter: saturate(0.55);
}

.screen .big:not([aria-disabled='true']) {
  transition: filter 0.2s;
}

/* Its picture is large already, so enlarged text leaves it as it is. */
.screen .big app-icon {
  font-size: min(1.6em, max(45px, 13.8vmin));
}

.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

/* A picture above its words and buttons upright, and beside them sideways. */
.screen .spread,
.screen .panel {
  display: flex;
  flex-direction: column;
  gap: var(--gap);
}

.screen .spread {
  flex: 1;
}

.screen .panel {
  gap: clamp(6px, 3.4vh - 12px, 28px);
}

@media (orientation: landscape) {
  .screen .spread {
    flex-direction: row;
    gap: var(--edge);
  }

  .screen .panel {
    flex: 1.15;
    justify-content: center;
    min-width: 0;
  }
}

@media (orientation: landscape) and (max-height: 500px) {
  .screen {
    --big-radius: 26px;
  }

  .screen .big {
    min-height: 72px;
  }
}

/* On the smallest phones, sideways, long words take room from the picture. */
@media (orientation: landscape) and (max-height: 340px) {
  .screen .panel:has(.long) {
    flex: 1.9;
    gap: 4px;
  }

  .screen .panel:has(.long) .big {
    min-height: var(--control);
  }
}

@media (min-width: 700px) and (min-height: 700px) {
  .screen {
    --control: 88px;
  }
}

@media (prefers-reduced-motion: reduce) {
  .screen *,
  .screen ::before,
  .screen ::after {
    animation: none !important;
    transition: none !important;
  }
}
