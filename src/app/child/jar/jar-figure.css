:host {
  position: relative;
  display: block;
  aspect-ratio: 2 / 3;
  container-type: inline-size;
}

span {
  position: absolute;
}

.glass {
  inset: 60cqw 4cqw 0;
  overflow: hidden;
  border: 3.5cqw solid #8fbfd6;
  border-radius: 24cqw 24cqw 18cqw 18cqw;
  background: #eef8fccc;
  box-shadow: 0 3cqw 0 var(--shade);
  isolation: isolate;
}

/* A glint on the glass. */
.glass::after {
  position: absolute;
  inset: 14cqw auto 34cqw 8cqw;
  width: 6cqw;
  border-radius: 3cqw;
  background: #ffffffa0;
  content: '';
}

.pile {
  inset: -6cqw 0 0;
  background-size: 100% auto;
  translate: 0 calc(100% - 100% * var(--level));
  transition: translate 0.5s ease-out;
  animation: fill 1.4s 0.6s ease-in-out backwards;
}

.lid {
  inset: 52cqw 16cqw auto;
  height: 13cqw;
  border-radius: 5cqw;
  background: #c98f5a;
}

.goal {
  top: 0;
  left: 19cqw;
  display: grid;
  place-items: center;
  width: 62cqw;
  height: 62cqw;
  border: 3cqw solid #c98f5a;
  border-radius: 50%;
  background: var(--plate);
  color: #3d3450;
  font-size: 42cqw;
}

app-picture {
  width: 76%;
}

:host(.full) .goal {
  border-color: var(--star);
  box-shadow: 0 0 12cqw 7cqw #ffd54f99;
  animation: hop 0.9s 2s ease-in-out 2;
}

@keyframes fill {
  from {
    translate: 0 calc(100% - 100% * var(--before));
  }
}

@keyframes hop {
  50% {
    translate: 0 -8cqw;
  }
}

app-picture.photo {
  width: 100%;
}
