/* A label that keeps fingers off the banner, then the banner's 50 px, then the home bar. */
ion-app.ion-page:has(> app-ad-slot > aside) {
  --ad-slot: calc(20px + 50px + var(--safe-bottom, 0px));
  --ion-safe-area-bottom: 0px;
  bottom: var(--ad-slot);
}

app-ad-slot aside {
  position: absolute;
  inset: 100% 0 auto;
  height: var(--ad-slot);
  background: var(--ground);
  box-shadow: inset 0 1px var(--line);
  color: var(--soft);
  font-size: 11px;
  line-height: 20px;
  text-align: center;
}
