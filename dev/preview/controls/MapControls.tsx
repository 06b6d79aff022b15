import { Section, usePolledValue, type ControlsProps } from '../panelParts';
import { useCallback } from 'react';

export default function MapControls({ fakes }: ControlsProps) {
  const { config, links } = fakes;
  const readLastUrl = useCallback(async () => links.openedUrls.at(-1), [links]);
  const lastUrl = usePolledValue(readLastUrl);
  return (
    <Section title="Map">
      <label>
        <input
          type="checkbox"
          defaultChecked={config.isMapAvailable}
          onChange={event => (config.isMapAvailable = event.target.checked)}
        />{' '}
        Maps key (read when the map opens)
      </label>
      <label>
        Last link opened <input readOnly value={lastUrl ?? ''} />
      </label>
    </Section>
  );
}
