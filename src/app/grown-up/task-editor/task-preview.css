/* A small copy of the player, in its own colours whatever the system's mode. */
:host {
  --sky: #ffe7c2, #fff8e8;
  --hill: #d0e4ac;
  --plate: #fffdf7;
  display: flex;
  flex-direction: column;
  align-items: center;
  min-height: 132px;
  padding: 10px 6px 18px;
  border-radius: 10px;
  background:
    radial-gradient(90% 16px at 50% 100%, var(--hill) 97%, transparent), linear-gradient(var(--sky));
  color: #3d3450;
  font:
    700 12px/1.15 Andika,
    sans-serif;
  text-align: center;
}

:host([data-tint='afterSchool']) {
  --sky: #cdeaf2, #fff8e8;
}

:host([data-tint='bedtime']) {
  --sky: #1f2242, #35365f;
  --hill: #2f4a55;
  --plate: #d9d3e6;
  color: #ece6f7;
}

.plate {
  position: relative;
  display: grid;
  place-items: center;
  width: 80%;
  aspect-ratio: 1;
  margin-bottom: 6px;
  border-radius: 50%;
  background: var(--plate);
}

app-picture {
  width: 62%;
}

app-picture.photo {
  width: 95%;
}

app-buddy {
  position: absolute;
  bottom: -2%;
  inset-inline-start: -14%;
  width: 32%;
}

span {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}

.title {
  font-size: 14px;
}

:host(.older) {
  --sky: #e9dfd0, #f6f1e8;
  --plate: #fcfbf8;
  justify-content: center;
  background:
    var(--ridges) bottom / 160% 72% no-repeat,
    linear-gradient(var(--sky));
  color: #1f2d37;
  font-family: var(--older-type);
}

:host(.older[data-tint='afterSchool']) {
  --sky: #cfdce4, #eef3f3;
}

:host(.older[data-tint='bedtime']) {
  --sky: #151b27, #333e54;
  --plate: #c8d0da;
  color: #e4e9ef;
}

:host(.older) .plate {
  width: 58%;
}
