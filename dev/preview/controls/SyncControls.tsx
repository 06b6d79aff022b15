import { Section, type ControlsProps } from '../panelParts';

export default function SyncControls({ fakes }: ControlsProps) {
  async function runInBackground() {
    fakes.environment.appStatus.set('background');
    await fakes.backgroundFetch.runTask();
    fakes.environment.appStatus.set('active');
  }
  return (
    <Section title="Sync">
      <button onClick={runInBackground}>Run a background fetch</button>
    </Section>
  );
}
