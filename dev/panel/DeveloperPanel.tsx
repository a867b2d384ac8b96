import { useStore } from 'zustand';
import { DAY_MS, HOUR_MS } from '@domain/dates';
import { useIntervalRender } from '@hooks/useIntervalRender';
import { createTimeFormatter } from '@i18n/format';
import { saveState } from '@store/persistence';
import { createSampleHistory } from '../sampleHistory';
import type { Preview } from '../services/createPreview';
import { deviceSettings, deviceSwitchLabels, type DeviceSwitch } from '../services/deviceSettings';
import { ReminderSection } from './ReminderSection';

const POLL_INTERVAL_MS = 250;
const clockSteps = { '+1 hour': HOUR_MS, '+1 day': DAY_MS, '+1 week': 7 * DAY_MS };
const sampleDayCounts = { 'Load 6 months': 183, 'Load 1 year': 365, 'Load 10 years': 3653 };

function ButtonRow({
  values,
  onClick,
}: {
  values: Record<string, number>;
  onClick: (value: number) => void;
}) {
  return (
    <div className="buttons">
      {Object.entries(values).map(([label, value]) => (
        <button
          key={label}
          onClick={() => {
            onClick(value);
          }}
        >
          {label}
        </button>
      ))}
    </div>
  );
}

interface DeveloperPanelProps {
  preview: Preview;
}

export function DeveloperPanel({
  preview: { services, scheduler, appLifecycle, lastRequest },
}: DeveloperPanelProps) {
  // The scheduler and the clock emit no events.
  useIntervalRender(POLL_INTERVAL_MS);
  const settings = useStore(deviceSettings);
  const request = useStore(lastRequest);
  const time = services.clock.getTime();
  const { formatInstant } = createTimeFormatter('24h', time.timeZone);
  const [nextReminder] = scheduler.getScheduled();

  /** The time passes with the app in the background. */
  function advanceClock(duration: number) {
    appLifecycle.emitState('background');
    deviceSettings.setState({ clockOffset: settings.clockOffset + duration });
  }

  async function loadSampleHistory(dayCount: number) {
    await saveState(services.storage, null, createSampleHistory({ dayCount, time }));
    location.reload();
  }

  return (
    <aside className="panel" aria-label="Developer panel">
      <h2>Developer panel</h2>
      <section>
        <h3>Clock: {formatInstant(time.now)}</h3>
        <ButtonRow
          values={{
            ...clockSteps,
            ...(nextReminder && { 'To the next reminder': nextReminder.fireAt - time.now }),
            'Real time': -settings.clockOffset,
          }}
          onClick={advanceClock}
        />
      </section>
      <ReminderSection
        scheduler={scheduler}
        soundPlayer={services.soundPlayer}
        formatInstant={formatInstant}
      />
      <section>
        <h3>Phone</h3>
        {(Object.keys(deviceSwitchLabels) as DeviceSwitch[]).map((name) => (
          <label key={name}>
            <input
              type="checkbox"
              checked={settings[name] ?? false}
              onChange={({ target }) => {
                deviceSettings.setState({ [name]: target.checked });
              }}
            />{' '}
            {deviceSwitchLabels[name]}
          </label>
        ))}
        {request && <p className="notification">{request}</p>}
      </section>
      <section>
        <h3>Sample history</h3>
        <p>Overwrites what this browser has stored.</p>
        <ButtonRow
          values={sampleDayCounts}
          onClick={(dayCount) => {
            void loadSampleHistory(dayCount);
          }}
        />
      </section>
    </aside>
  );
}
