.screen .bar .new {
  box-shadow:
    0 0 0 5px var(--go),
    0 0 0 8px var(--surface);
}

.new app-parcel {
  width: calc(var(--control) * 0.72);
}

app-parcel {
  transform-origin: 50% 95%;
}

.parcel[data-pressed] app-parcel {
  scale: 1.08;
}

/* Twice, to show where to tap, and then the scene is still. */
:is(.new, .unchosen) app-parcel {
  animation: beckon 1.4s 0.6s ease-in-out 2;
}

:host-context(.older) :is(.new, .unchosen) app-parcel {
  animation: none;
}

@keyframes beckon {
  20% {
    rotate: -7deg;
    scale: 1.12;
  }

  45% {
    rotate: 6deg;
  }

  70% {
    rotate: 0deg;
    scale: 1;
  }
}
