ul.entries {
  margin-top: 8px;
  padding: 0;
}

li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: end;
}

li + li {
  border-top: 1px solid var(--line);
}

.about {
  display: flex;
  flex: 1 1 10rem;
  align-items: center;
  padding-block: 10px;
  padding-inline: 14px 12px;
  background: none;
  color: inherit;
  font-size: 1rem;
  line-height: 1.3;
  text-align: start;
}

.about > span {
  flex: 1;
}

small {
  display: block;
  color: var(--soft);
  font-size: 0.8125rem;
  font-weight: 400;
}

.action {
  min-height: 44px;
  margin-block: 6px;
  margin-inline: 0 10px;
  padding-inline: 12px;
  border-radius: 12px;
  background: none;
  color: var(--accent);
  font-size: 0.875rem;
  font-weight: 600;
}
