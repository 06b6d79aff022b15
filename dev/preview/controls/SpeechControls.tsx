import { useState } from 'react';
import { RECOGNIZER_KINDS } from '../../fakes/speech';
import { Choice, Section, type ControlsProps } from '../panelParts';

const SAMPLE_DICTATION = [
  'He says the knee is stiff in the morning, pain three out of ten, and he slept through the night. No falls.',
  'Right knee flexion is ninety-five, sorry, ninety-eight degrees. Walked one hundred fifty feet with a cane, standby assist.',
  'Motion and gait are improving, but stairs remain limited by quad weakness.',
  'Continue twice a week, progress step-ups and begin outdoor walking next visit.',
].join('\n');

export default function SpeechControls({ fakes: { speech } }: ControlsProps) {
  const [text, setText] = useState('');
  return (
    <Section title="Dictation">
      <Choice
        label="Microphone"
        value={speech.permission}
        options={['granted', 'denied']}
      />
      <Choice
        label="Recognizer"
        value={speech.recognizer}
        options={RECOGNIZER_KINDS}
      />
      <textarea
        aria-label="Words to speak"
        placeholder="Words to speak while the recorder is open"
        rows={3}
        cols={36}
        value={text}
        onChange={event => setText(event.target.value)}
      />
      <button onClick={() => speech.speak(text)}>Speak</button>
      <button onClick={() => speech.replay(SAMPLE_DICTATION)}>
        Play a sample
      </button>
      <button onClick={() => speech.failSession('interrupted')}>
        Incoming call
      </button>
    </Section>
  );
}
