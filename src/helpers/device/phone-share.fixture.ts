export class Share {
  /** What the grown-up sent, oldest first. */
  sent: { name: string; bytes: Buffer }[] = [];
  /** Whether the grown-up closes the sheet without choosing. */
  cancels = false;

  constructor(private readonly phone) {}

  async share({ files }) {
    const path = files[0].replace(/^file:\/\//, '');
    const bytes = this.phone.plugins.Filesystem.files.get(path);
    if (!files[0].startsWith('file://')) throw new Error('only file urls are supported');
    // Android's FileProvider is set up for the cache alone.
    if (!bytes || !path.startsWith('/app/cache/')) throw new Error('Failed to find configured root');
    if (this.phone.platform === 'android') {
      await this.phone.setActive(false);
      await this.phone.setActive(true);
    }
    if (this.cancels) throw new Error('Share canceled');
    this.sent.push({ name: path.split('/').at(-1), bytes });
    return { activityType: '' };
  }
}
