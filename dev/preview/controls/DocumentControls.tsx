import { CAMERA_STATES } from '../../fakes/documents';
import { Choice, Section, Toggle, type ControlsProps } from '../panelParts';

export default function DocumentControls({ fakes }: ControlsProps) {
  const { camera, hasViewer } = fakes.documents;
  return (
    <Section title="Documents">
      <Choice label="Camera" value={camera} options={CAMERA_STATES} />
      <Toggle label="A viewer app is installed" value={hasViewer} />
    </Section>
  );
}
