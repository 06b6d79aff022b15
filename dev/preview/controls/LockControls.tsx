import { Section, Toggle, type ControlsProps } from '../panelParts';

export default function LockControls({ fakes }: ControlsProps) {
  const { isPasscodeSet, isOwnerRecognized } = fakes.biometrics;
  return (
    <Section title="App lock">
      <Toggle label="Phone has a passcode" value={isPasscodeSet} />
      <Toggle label="Owner is recognized" value={isOwnerRecognized} />
    </Section>
  );
}
