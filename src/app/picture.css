:host,
img {
  display: block;
  aspect-ratio: 1;
}

img {
  width: 100%;
}

:host(.photo) img {
  border-radius: 50%;
  object-fit: cover;
}
