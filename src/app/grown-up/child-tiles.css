.choices {
  grid-template-columns: repeat(auto-fit, minmax(3.75rem, 1fr));
  padding: 4px;
}

:host > .choices {
  margin-top: 16px;
}

app-avatar {
  width: 44px;
}

bdi {
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
