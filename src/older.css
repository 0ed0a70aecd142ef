/*
 * The Older look: a range of hills in muted colours, flat controls and plainer type. It is here and not with
 * the components, so that the first screen's script need not carry it. Later screens use `:host-context(.older)`.
 */
.older {
  --ridges: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 120 60' preserveAspectRatio='none' fill='%23216a7c' fill-opacity='.09'%3E%3Cpath d='M0 9l9-6 11 8 8-4 12 6L47 2l7 6 7-3 9 5 6-10 11 11 9-5 12 7 12-9v56H0z'/%3E%3Cpath d='M0 15l14 3 13-5 17 6 12-5 13 5 13-7 15 7 11-3 12 3v41H0z'/%3E%3Cpath d='M0 25l22-3 27 4 25-3 24 3 22-4v38H0z'/%3E%3C/svg%3E");
  --older-type: Barlow, system-ui, sans-serif;
}

.older [data-tint='bedtime'],
[data-tint='bedtime'] .older,
.older[data-tint='bedtime'] {
  --ridges: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 120 60' preserveAspectRatio='none' fill='%230a0f18' fill-opacity='.24'%3E%3Cpath d='M0 9l9-6 11 8 8-4 12 6L47 2l7 6 7-3 9 5 6-10 11 11 9-5 12 7 12-9v56H0z'/%3E%3Cpath d='M0 15l14 3 13-5 17 6 12-5 13 5 13-7 15 7 11-3 12 3v41H0z'/%3E%3Cpath d='M0 25l22-3 27 4 25-3 24 3 22-4v38H0z'/%3E%3C/svg%3E");
}

.older main.screen {
  --sky-top: #ecdcc6;
  --sky-low: #f6f1e8;
  /* What the ridges add up to, at the middle and at the foot of the screen. */
  --hill-far: #d1dad5;
  --hill-near: #c1d0cd;
  --ink: #1f2d37;
  --ink-soft: #435360;
  --surface: #fcfbf8;
  --surface-quiet: #dfe8e4;
  --plate: #fcfbf8;
  --shade: #1f2d371f;
  --faint: #1f2d3726;
  --go: #24605e;
  --go-edge: #1a4846;
  --on: #3b5880;
  --on-edge: #2c4362;
  --star: #d39f3c;
  --dot: #24605e;
  --ring: #3f7f7c;
  --big-radius: 18px;
  --tile-radius: 14px;

  background:
    var(--ridges) bottom / max(100%, 110vh) 72% no-repeat,
    linear-gradient(var(--sky-top), var(--sky-low) 45%);
  font-family: var(--older-type);
}

.older main.screen[data-tint='afterSchool'] {
  --sky-top: #cfdce4;
  --sky-low: #eef3f3;
  --hill-far: #cbdbdf;
  --hill-near: #bbd1d6;
  --surface-quiet: #dce8eb;
}

.older main.screen[data-tint='bedtime'] {
  --sky-top: #151b27;
  --sky-low: #333e54;
  --hill-far: #222a3b;
  --hill-near: #1c2432;
  --ink: #e4e9ef;
  --ink-soft: #b4bfcc;
  --surface: #364155;
  --surface-quiet: #283142;
  --plate: #c8d0da;
  --shade: #0000002e;
  --faint: #ffffff2b;
  --go: #346b69;
  --on: #45628a;
  --star: #cfa659;
  --dot: #79aeaa;
  --ring: #447f7c;
}

.older .screen .raised {
  box-shadow: 0 0 0 1px var(--shade);
}

.older .screen .big {
  box-shadow: none;
}

.older .screen .round {
  border-radius: var(--big-radius);
}

.older .screen button:is(.raised, .big)[data-pressed] {
  translate: 0 2px;
  filter: brightness(0.9);
}

.older .screen .big app-icon {
  font-size: min(1.1em, max(32px, 9.5vmin));
}

.older .screen app-icon svg {
  stroke-width: 2.1;
}

.older .screen app-star-total app-icon {
  font-size: 1em;
  filter: none;
}

.older .screen app-turn-avatar app-avatar {
  width: calc(var(--control) * 0.58);
}

/* Progress is a row of bars. */
.older.older app-dots {
  gap: min(4px, 15% / var(--total));
}

.older.older app-dots span {
  flex-basis: 3em;
  height: max(4px, 0.4em);
  border-radius: 2px;
}

.older.older app-dots .current {
  background: var(--dot, #24605e);
  box-shadow: none;
  opacity: 0.5;
}

/* The plate is a dial: a smaller picture, with a timer's digits under it. */
.older .screen app-cue .frame {
  --cap: clamp(132px, 58cqw, 380px);
  --frame-height: min(100cqh, var(--size) + 92px);
}

.older .screen app-cue .round {
  border-radius: 50%;
}

.older .screen app-cue .plate {
  box-shadow: 0 0 0 1px var(--shade);
}

.older .screen app-cue app-picture:not(.photo) {
  width: 54%;
}

.older .screen app-cue .frame:has(.digits) .plate app-picture {
  width: 42%;
  translate: 0 calc(var(--size) * -0.12);
}

.older .screen app-cue .frame:has(.digits) .plate app-picture.photo {
  width: 52%;
}

.older .screen app-cue .digits {
  position: absolute;
  inset: calc(50% + var(--size) * 0.14) 0 auto;
  width: auto;
  color: #1f2d37;
  font-size: calc(var(--size) * 0.2);
  font-variant-numeric: tabular-nums;
  line-height: 1;
}

.older .screen app-cue app-timer-ring svg {
  scale: 1.043;
  stroke: var(--ring);
  stroke-width: 4;
}

.older .screen app-calm-icon svg > * {
  display: none;
}

.older .screen app-calm-icon svg > .waves {
  display: inline;
  stroke: var(--dot);
}

/* The time left is a bar and its minutes. */
.older .screen app-time-path p {
  display: flex;
  align-items: center;
  gap: 0.7em;
  min-height: 1.15em;
  color: var(--ink-soft);
}

.older .screen app-time-path p::before {
  flex: 1 0 20%;
  height: 4px;
  border-radius: 2px;
  background: linear-gradient(
    calc(90deg * var(--forward)),
    var(--faint) calc(var(--share) * 100%),
    var(--ink-soft) 0
  );
  content: '';
}

/* The jar is squarer, and does not glow or hop. */
.older .screen app-jar .glass {
  border: 2.5cqw solid #6c7f8e;
  border-radius: 14cqw;
  box-shadow: none;
}

.older .screen app-jar .pile {
  filter: saturate(0.7) brightness(0.94);
}

.older .screen app-jar .lid {
  height: 9cqw;
  border-radius: 2cqw;
  background: #6c7f8e;
}

.older .screen app-jar span.goal {
  border: 2.5cqw solid #6c7f8e;
  box-shadow: none;
  animation: none;
}

.older .screen app-jar.full span.goal {
  border-color: var(--star);
  box-shadow: 0 0 0 2.5cqw var(--star);
}

/* Routine Home. */
.older app-home-page .screen .routine {
  color: var(--ink-soft);
}

.older app-home-page .screen .bubble {
  border-radius: var(--tile-radius);
}

.older app-home-page .screen .bubble::before {
  content: none;
}

.older app-home-page .screen .resting app-icon {
  padding: 0.05em;
  background: var(--surface-quiet);
  color: var(--ink-soft);
  font-size: 1.25em;
}

.older app-home-page .screen .sign {
  padding: 0.6em;
  border-radius: 50%;
  background: var(--surface);
  box-shadow: 0 0 0 1px var(--shade);
  color: var(--dot);
  font-size: min(22cqw, 38cqh, 9rem);
}

@media (orientation: landscape) {
  .older app-home-page .screen > [role='status'] {
    top: var(--edge);
  }
}

/* A tile on the Profile Picker, which younger children's tiles may stand beside. */
app-picker-page .screen .older button {
  border-radius: calc(var(--tile) * 0.06);
  font-family: var(--older-type);
}

app-picker-page .screen[data-tint] .scenic .older .picture {
  border-radius: calc(var(--tile) * 0.04);
  background:
    var(--ridges) bottom / 130% 64% no-repeat,
    var(--ridges) bottom / 130% 64% no-repeat,
    linear-gradient(var(--dusk));
}

app-picker-page .screen .scenic .older app-ringed-avatar {
  width: calc(var(--tile) * 0.44);
  box-shadow: none;
}

app-picker-page .older {
  --dot: #24605e;
  --dusk: #9fbccd, #f3e2c9 60%;
}

app-picker-page [data-tint='bedtime'] .older {
  --dot: #79aeaa;
  --dusk: #1b2332, #5a6b8a 60%;
}

.older img[src$='/sunflower.svg'] {
  content: url(garden/sunflower-plain.svg);
}
