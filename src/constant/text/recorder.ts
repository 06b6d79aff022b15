export const recorder = {
  title: 'Record note',
  liveTranscript: 'Live transcript',
  prompt:
    'Talk through the visit in any order: what you heard, what you measured, what you think, and what’s next.',
  earlierWords: 'Everything you said earlier is saved.',
  statuses: {
    starting: 'Starting…',
    recording: 'Recording',
    paused: 'Paused',
  },
  formatLimit: (limit: string) => ` of ${limit}`,
  pause: 'Pause',
  resume: 'Resume',
  stop: 'Stop',
  stopHint: 'Stop turns this into a draft SOAP note.',
  networkHint: 'Your phone’s online speech service is transcribing.',
  typeInstead: 'Type instead',
  nothingHeard: 'Nothing was heard. Record again, or type the note.',
  pauses: {
    interrupted: {
      title: 'Recording paused',
      message:
        'A call, the lock screen or another app stopped the microphone. Everything you said is saved.',
    },
    network_failed: {
      title: 'Dictation lost its connection',
      message:
        'This phone needs a signal to transcribe. Everything so far is saved, and you can type the rest.',
    },
    recognizer_failed: {
      title: 'Dictation stopped',
      message: 'Everything so far is saved. Resume, or type the rest.',
    },
    save_failed: {
      title: 'Couldn’t save the last words',
      message: 'Free some space on this phone, then resume or stop.',
    },
    limit_reached: {
      title: 'That’s the 60-minute limit',
      message: 'Everything you said is saved. You can type anything else.',
    },
  },
  blocks: {
    permission_denied: {
      title: 'Microphone is off',
      message:
        'Curbnote needs the microphone and speech recognition to write down what you say. You can also type this note.',
    },
    consent_required: {
      title: 'Transcribe online?',
      message:
        'Your voice, names included, would go to Apple, Google or the phone’s maker, because this phone can’t transcribe on its own right now.',
    },
    unavailable: {
      title: 'Dictation is off on this phone',
      message:
        'Turn on dictation or voice typing in the phone’s settings. You can also type this note.',
    },
  },
  allowNetwork: 'Allow for this recording',
};
