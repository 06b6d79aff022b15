import { Choice, Section, Toggle, type ControlsProps } from '../panelParts';

const DRIVE_KILOMETERS = [1, 5, 20];

export default function LocationControls({ fakes }: ControlsProps) {
  const { location } = fakes;
  return (
    <Section title="Location">
      <Choice
        label="Permission"
        value={location.access}
        options={['precise', 'approximate', 'denied']}
      />
      <Toggle label="GPS signal" value={location.hasSignal} />
      <Toggle label="Mock location app" value={location.isMocked} />
      {DRIVE_KILOMETERS.map(kilometers => (
        <button
          key={kilometers}
          onClick={() => location.simulateDrive(kilometers * 1000)}
        >
          Drive {kilometers} km
        </button>
      ))}
    </Section>
  );
}
