:host {
  display: block;
  pointer-events: none;
  --fur: #cbbbea;
  --limb: #b6a2de;
  --light: #f7f2ff;
}

:host([data-buddy='bear']) {
  --fur: #c4956a;
  --limb: #ad7d53;
  --light: #f6e2c6;
}

:host([data-buddy='fox']) {
  --fur: #f5a552;
  --limb: #e68d38;
  --light: #fff4e2;
}

svg {
  display: block;
  overflow: visible;
}

.fur {
  fill: var(--fur);
}

.limb {
  fill: var(--limb);
}

.light {
  fill: var(--light);
}

.dark {
  fill: #3d3450;
}

.line {
  fill: none;
  stroke: #3d3450;
  stroke-width: 2.4;
  stroke-linecap: round;
}

.head {
  transform-origin: 60px 88px;
}

.left {
  transform-origin: 38px 94px;
}

.right {
  transform-origin: 82px 94px;
}

:host([data-pose='cheer']) {
  animation: hop 0.45s ease-out 2;

  .left {
    transform: translateX(-6px) rotate(95deg);
  }

  .right {
    transform: translateX(6px) rotate(-95deg);
  }
}

:host([data-pose='rest']) .head {
  transform: translateY(4px) rotate(-9deg);
}

@keyframes hop {
  40% {
    translate: 0 -9%;
  }
}
