/** What the plugin's source rejects with. `getPhoto` has no error codes. */
const REJECTIONS = {
  cancel: 'User cancelled photos app',
  refuse: 'User denied access to camera',
  fail: "Device doesn't have a camera available",
};

export default class Camera {
  /** What the grown-up does on the next trip. A promise keeps them away until it settles. */
  next: Buffer | Promise<Buffer> | keyof typeof REJECTIONS = 'cancel';
  private trips = 0;

  constructor(readonly phone) {}

  async getPhoto({ source, resultType }) {
    if (source !== 'CAMERA' || resultType !== 'base64') throw new Error('Invalid resultType option');
    const { phone, next } = this;
    // On Android the camera is another app, which writes the original into a folder of this one's.
    const leaves = phone.platform === 'android' && next !== 'refuse' && next !== 'fail';
    const { files, folders } = phone.plugins.Filesystem;
    const original = `/app/external/Pictures/JPEG_20270111_073000_${++this.trips}.jpg`;
    if (leaves) {
      folders.add('/app/external/Pictures');
      files.set(original, Buffer.from('with a location'));
      await phone.setActive(false);
    }
    const outcome = await next;
    if (leaves) await phone.setActive(true);
    if (typeof outcome === 'string') throw new Error(REJECTIONS[outcome]);
    // Only a trip that ends with a photo removes it.
    files.delete(original);
    return { format: 'jpeg', exif: {}, base64String: outcome.toString('base64') };
  }
}
