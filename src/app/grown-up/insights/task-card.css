.card {
  margin-block: 12px;
}

h3,
small {
  display: block;
  margin: 0;
  color: var(--soft);
  font-size: 0.8125rem;
}

h3 {
  font-size: 0.875rem;
  font-weight: 600;
}

.task {
  display: flex;
  align-items: center;
  margin-top: 8px;
}

.card .idea {
  margin-top: 8px;
  font-size: 0.9375rem;
}
