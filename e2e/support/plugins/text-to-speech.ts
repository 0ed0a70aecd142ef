export default class TextToSpeech {
  voices = [
    { voiceURI: 'network', lang: 'en-GB', localService: false, default: true },
    { voiceURI: 'on-device', lang: 'en-GB', localService: true, default: false },
  ];

  getSupportedVoices() {
    return { voices: this.voices };
  }

  speak() {}

  stop() {}
}
