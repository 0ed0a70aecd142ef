.frame {
  /* The third term keeps the plate clear of the controls in the corners. */
  --size: min(92cqw, 100cqh, 71cqw + 71cqh - var(--control) * 2.25, var(--most, 620px), var(--cap, 620px));
  --frame-width: min(100cqw, var(--size) + 140px);
  --frame-height: min(100cqh, var(--size) + 56px);
  position: relative;
  width: var(--frame-width);
  height: var(--frame-height);
}

.plate {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  width: var(--size);
  height: var(--size);
  margin: auto;
  border-radius: 50%;
  background: var(--plate);
  box-shadow: 0 5px 0 var(--shade);
}

app-picture {
  width: 62%;
  animation: arrive 0.35s ease-out;
}

/* A photo fills the plate up to its rim. */
app-picture.photo {
  width: 95%;
}

/* A timer's ring must not cover the corners of a picture that is shown whole. */
.frame:has(app-timer-ring, app-task-timer) app-picture.photo {
  width: 86%;
}

app-buddy {
  position: absolute;
  bottom: 0;
  inset-inline-start: 0;
  width: max(60px, var(--size) * 0.29);
}

@keyframes arrive {
  from {
    opacity: 0.4;
    scale: 0.8;
  }
}
