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
