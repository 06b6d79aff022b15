import { useCallback } from 'react';
import {
  Choice,
  Section,
  Toggle,
  usePolledValue,
  type ControlsProps,
} from '../panelParts';

const MINUTE_MS = 60_000;
const CLOCK_STEPS_MS = {
  '+10 min': 10 * MINUTE_MS,
  '+1 h': 60 * MINUTE_MS,
  '+1 day': 1440 * MINUTE_MS,
  '+8 days': 8 * 1440 * MINUTE_MS,
};

export default function DeviceControls({ fakes }: ControlsProps) {
  const { environment, links, share } = fakes;
  const activity = usePolledValue(
    useCallback(
      async () => ({
        time: new Date(environment.clock.getTime()).toLocaleString(),
        openedUrl: links.openedUrls.at(-1),
        sharedItems: [...share.sharedItems],
      }),
      [environment, links, share],
    ),
  );
  return (
    <>
      <Section title="Phone">
        <Toggle label="Airplane mode" value={environment.isAirplaneMode} />
        <Choice
          label="App"
          value={environment.appStatus}
          options={['active', 'inactive', 'background']}
        />
        <button onClick={() => window.location.reload()}>
          Kill and relaunch
        </button>
        <button
          onClick={() =>
            links.receiveUrl(window.prompt('Link to open in the app') ?? '')
          }
        >
          Open a link
        </button>
        {activity?.openedUrl && <p>Opened: {activity.openedUrl}</p>}
      </Section>
      <Section title={`Clock: ${activity?.time ?? ''}`}>
        {Object.entries(CLOCK_STEPS_MS).map(([label, durationMs]) => (
          <button
            key={label}
            onClick={() => environment.advanceClock(durationMs)}
          >
            {label}
          </button>
        ))}
        <button onClick={() => environment.clockOffsetMs.set(0)}>Reset</button>
      </Section>
      <Section title="Shared">
        {activity?.sharedItems.map(({ fileName, mime, content }, index) => (
          <p key={index}>
            {fileName ? (
              <button
                onClick={() =>
                  window.open(
                    URL.createObjectURL(
                      new Blob([content], { type: `${mime};charset=utf-8` }),
                    ),
                  )
                }
              >
                {fileName}
              </button>
            ) : (
              content
            )}
          </p>
        ))}
      </Section>
    </>
  );
}
