:host {
  display: block;
  overflow-wrap: anywhere;
}

.heading {
  display: flex;
  align-items: center;
}

.heading h2 {
  margin: 0;
  font-size: 1.125rem;
  font-weight: 600;
}

.heading p {
  color: var(--soft);
  font-size: 0.8125rem;
}

.photo {
  border-radius: 50%;
  object-fit: cover;
}

.rows .thumb {
  align-self: start;
  margin-top: 10px;
}

.rows .step {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-top: 6px;
  color: inherit;
}

.step img {
  flex: none;
  width: 28px;
  height: 28px;
}
