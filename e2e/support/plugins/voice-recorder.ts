const failure = (code: string) => Object.assign(new Error(code), { code });

export default class VoiceRecorder {
  /** What the grown-up answers when the system asks. A promise leaves the question open until it settles. */
  allows: boolean | Promise<boolean> = true;
  granted = false;
  recording = false;
  sound = Buffer.from('fff15080', 'hex');
  /** A clip of no length has a header, and is no failure to the plugin. One that it cannot measure is. */
  msDuration = 1000;
  private takes = 0;
  private path = '';

  constructor(readonly phone) {}

  async requestAudioRecordingPermission() {
    return { value: (this.granted ||= await this.allows) };
  }

  startRecording() {
    if (!this.granted) throw failure('MISSING_PERMISSION');
    if (this.recording) throw failure('ALREADY_RECORDING');
    const name = `recording-${++this.takes}`;
    this.path = this.phone.platform === 'ios' ? `/app/tmp/${name}.m4a` : `/app/cache/${name}.aac`;
    this.phone.plugins.Filesystem.files.set(this.path, this.sound);
    return { value: (this.recording = true) };
  }

  stopRecording() {
    if (!this.recording) throw failure('RECORDING_HAS_NOT_STARTED');
    this.recording = false;
    const { msDuration } = this;
    const isIos = this.phone.platform === 'ios';
    // iOS leaves its file behind.
    if (!isIos) this.phone.plugins.Filesystem.files.delete(this.path);
    if (msDuration < 0) throw failure('EMPTY_RECORDING');
    const base64 = this.sound.toString('base64');
    if (isIos)
      return { value: { recordDataBase64: base64, msDuration, mimeType: 'audio/mp4', fileExtension: 'm4a' } };
    const recordDataBase64 = base64.replace(/.{1,76}/g, '$&\n') || undefined;
    return { value: { recordDataBase64, msDuration, mimeType: 'audio/aac', fileExtension: 'aac' } };
  }
}
