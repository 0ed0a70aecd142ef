export class Share {
  /** What the grown-up sent, oldest first. The other app reads `bytes` when it likes, and by then there may be none. */
  sent: { name: string; readonly bytes: Buffer | undefined }[] = [];
  /** Whether the grown-up closes the sheet without choosing. */
  cancels = false;
  /** Whether the chosen app stays in the background, for which Android reports a cancel. */
  takesQuietly = false;
  /** What the sheet says was chosen. */
  target = 'com.example.mail';

  constructor(private readonly phone) {}

  async share({ files }) {
    const path = files[0].replace(/^file:\/\//, '');
    const disk = this.phone.plugins.Filesystem.files;
    if (!files[0].startsWith('file://')) throw new Error('only file urls are supported');
    // Android's FileProvider is set up for the cache alone.
    if (!disk.has(path) || !path.startsWith('/app/cache/')) throw new Error('Failed to find configured root');
    if (this.phone.platform === 'android') {
      await this.phone.setActive(false);
      await this.phone.setActive(true);
    }
    if (this.cancels) throw new Error('Share canceled');
    this.sent.push({
      name: path.split('/').at(-1),
      get bytes() {
        return disk.get(path);
      },
    });
    if (this.takesQuietly && this.phone.platform === 'android') throw new Error('Share canceled');
    return { activityType: this.target };
  }
}
