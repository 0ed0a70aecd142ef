:host {
  --unit: min(100cqw, 108cqh);
  --ray: #ffffff59;
  position: absolute;
  inset: 0;
  overflow: hidden;
  border: 5px solid var(--surface);
  border-radius: 36px;
  background:
    repeating-conic-gradient(
      at 50% calc(100% - var(--unit) * 0.3),
      var(--ray) 0 9deg,
      transparent 9deg 18deg
    ),
    linear-gradient(#a9dcf2, #fff3c4 70%);
  box-shadow: 0 5px 0 var(--shade);
  isolation: isolate;
}

:host(.night) {
  background:
    repeating-conic-gradient(at 50% calc(100% - var(--unit) * 0.3), #ffffff0f 0 9deg, transparent 9deg 18deg),
    linear-gradient(#33376e, #8d82bd 70%);
}

:host(.night) :is(.hills, .behind) {
  filter: brightness(0.72) saturate(0.8);
}

div,
app-buddy,
app-star-arch,
.can {
  position: absolute;
}

.hills {
  inset: auto 0 0;
  height: calc(var(--unit) * 0.56);
  background-size: 100% 100%;
}

/* Above the buddy's head, so that every plant is seen whole. */
.behind {
  inset: auto 1% calc(var(--unit) * 0.42);
  display: flex;
  justify-content: space-around;
}

.behind img {
  width: calc(var(--unit) * 0.18);
}

.front {
  inset: 0 calc(50% - var(--unit) / 2);
}

app-star-arch {
  inset: calc((100% - var(--unit) * 0.92) * 0.4) 4% auto;
}

app-buddy {
  bottom: calc(var(--unit) * 0.02);
  left: 10%;
  width: 33%;
}

.changed {
  right: 8%;
  bottom: calc(var(--unit) * 0.02);
  width: 40%;
  aspect-ratio: 1;
  background: radial-gradient(closest-side, #fffbe0cc 40%, transparent);
}

.changed > :first-child {
  width: 100%;
  transform-origin: 50% 95%;
}

/* The thing rises out of its box, and is the larger of the two. */
.changed > .box {
  position: absolute;
  bottom: 0;
  left: 17%;
  width: 66%;
}

.thing {
  position: absolute;
  bottom: 38%;
  width: 100%;
  transform-origin: 50% 100%;
}

/* The wide backdrop is 1280 by 1000 with its bleed. This shows the part of it that has open ground in front. */
.backdrop {
  --point: max(100cqh / 400, 100cqw / 520);
  position: absolute;
  bottom: calc(var(--point) * -280);
  left: calc(50% - var(--point) * 560);
  width: calc(var(--point) * 1280);
  height: calc(var(--point) * 1000);
}

/* The Older look has no buddy, sunburst or bounce. */
:host(.plain) {
  border: 0;
  border-radius: var(--big-radius);
  box-shadow: 0 0 0 1px var(--shade);
  background: linear-gradient(#c5dbe6, #eef2e6 70%);
}

:host(.plain.night) {
  background: linear-gradient(#2c3152, #6d6f94 70%);
}

:host(.plain) .changed {
  right: 30%;
  background: none;
}

:host(.plain) .new {
  animation-name: appear;
}

.behind,
.changed {
  direction: ltr;
}

.count {
  top: 8%;
  left: 50%;
  display: flex;
  align-items: center;
  gap: 0.25em;
  padding: 0.2em 0.6em;
  border-radius: 0.5em;
  background: var(--surface);
  font-size: clamp(16px, var(--unit) * 0.08, 40px);
  white-space: nowrap;
  translate: -50%;
}

.count app-icon {
  color: var(--star);
}

@keyframes appear {
  from {
    opacity: 0;
  }
}

.new {
  animation: grow 1.2s 0.5s ease-out backwards;
}

.can {
  top: -2%;
  left: 40%;
  width: 62%;
  animation: pour 1.6s ease-in-out 2;
}

@keyframes grow {
  from {
    scale: 0.4;
  }

  70% {
    scale: 1.1;
  }
}

@keyframes pour {
  50% {
    rotate: -12deg;
  }
}
