/** What each platform's source rejects with. `getPhoto` has no error codes. */
const REJECTIONS = {
  getPhoto: {
    cancel: { message: 'User cancelled photos app' },
    refuse: { message: 'User denied access to camera' },
    fail: { message: "Device doesn't have a camera available" },
  },
  chooseFromGallery: {
    cancel: {
      code: 'OS-PLUG-CAMR-0020',
      message: "Couldn't choose media from the gallery because the process was canceled.",
    },
    refuse: {
      code: 'OS-PLUG-CAMR-0005',
      message: "Couldn't access your photo gallery because access wasn't provided.",
    },
    fail: { code: 'OS-PLUG-CAMR-0018', message: "Couldn't choose media from the gallery." },
  },
};

/** On Android the camera and the picker are other apps, so this one goes to the background meanwhile. */
async function trip({ phone, next }: Camera, method: string): Promise<Buffer> {
  const leaves = phone.platform === 'android' && next !== 'refuse' && next !== 'fail';
  if (leaves) await phone.setActive(false);
  const outcome = await next;
  if (leaves) await phone.setActive(true);
  if (typeof outcome === 'string') throw Object.assign(new Error(), REJECTIONS[method][outcome]);
  return outcome;
}

export default class Camera {
  /** What the grown-up does on the next trip. A promise keeps them away until it settles. */
  next: Buffer | Promise<Buffer> | 'cancel' | 'refuse' | 'fail' = 'cancel';
  /** Where the picker says the chosen file is: a copy of the app's, or the library's own. */
  libraryPath = '/data/user/0/app/cache/chosen.jpg';

  constructor(readonly phone) {}

  async getPhoto({ source, resultType }) {
    if (source !== 'CAMERA' || resultType !== 'base64') throw new Error('Invalid resultType option');
    return { format: 'jpeg', exif: {}, base64String: (await trip(this, 'getPhoto')).toString('base64') };
  }

  async chooseFromGallery() {
    const body = await trip(this, 'chooseFromGallery');
    const uri = this.libraryPath;
    this.phone.plugins.Filesystem.files.set(uri, body);
    const webPath = new URL(`/_capacitor_file_${uri}`, this.phone.page.url()).href;
    await this.phone.page.route(webPath, (route) => route.fulfill({ body }), { times: 1 });
    return { results: [{ type: 0, uri, webPath, saved: false }] };
  }
}
