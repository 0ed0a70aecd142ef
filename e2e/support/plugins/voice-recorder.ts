const failure = (code: string) => Object.assign(new Error(code), { code });

export default class VoiceRecorder {
  /** What the grown-up answers when the system asks. */
  allows = true;
  granted = false;
  recording = false;
  sound = Buffer.from('fff15080', 'hex');

  constructor(readonly phone) {}

  requestAudioRecordingPermission() {
    return { value: (this.granted ||= this.allows) };
  }

  startRecording() {
    if (!this.granted) throw failure('MISSING_PERMISSION');
    if (this.recording) throw failure('ALREADY_RECORDING');
    return { value: (this.recording = true) };
  }

  stopRecording() {
    if (!this.recording) throw failure('RECORDING_HAS_NOT_STARTED');
    this.recording = false;
    if (this.sound.length === 0) throw failure('EMPTY_RECORDING');
    if (this.phone.platform === 'ios')
      this.phone.plugins.Filesystem.files.set('/app/tmp/recording-1.aac', this.sound);
    const recordDataBase64 = this.sound.toString('base64');
    return { value: { recordDataBase64, msDuration: 1000, mimeType: 'audio/aac', fileExtension: 'aac' } };
  }
}
