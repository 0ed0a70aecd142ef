/** Follows AdMob.java, AdMobPlugin.swift and both BannerExecutors, with the project's patch. A banner outlives its page. */
export default class AdMob {
  banner: 'none' | 'loading' | 'visible' = 'none';
  initialized = false;
  /** Runs before the named method does, to hold it up or to refuse it. */
  before: Record<string, () => Promise<unknown>> = {};

  /** Google's server answers. Both platforms ignore an ad whose banner has been removed. */
  readonly load = async () => {
    if (this.banner !== 'loading') return;
    this.banner = 'visible';
    await this.phone.emit('bannerAdSizeChanged', { width: 320, height: 50 });
    await this.phone.emit('bannerAdLoaded');
  };

  readonly fail = async () => {
    this.banner = 'none';
    await this.phone.emit('bannerAdSizeChanged', { width: 0, height: 0 });
    await this.phone.emit('bannerAdFailedToLoad', {
      code: this.phone.platform === 'ios' ? 0 : 3,
      message: 'No fill.',
    });
  };

  constructor(private readonly phone) {}

  async initialize() {
    await this.before.initialize?.();
    this.initialized = true;
  }

  async showBanner() {
    await this.before.showBanner?.();
    if (!this.initialized || (this.phone.platform === 'android' && this.banner !== 'none'))
      await new Promise(() => undefined);
    this.banner = 'loading';
  }

  async removeBanner() {
    await this.before.removeBanner?.();
    // iOS finds the banner's view only through what `initialize` sets up.
    if (!this.initialized) return;
    if (this.banner !== 'none' && this.phone.platform === 'android')
      await this.phone.emit('bannerAdSizeChanged', { width: 0, height: 0 });
    this.banner = 'none';
  }
}
