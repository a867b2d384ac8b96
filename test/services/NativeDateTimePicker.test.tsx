import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { SheetHost } from '@components/ui/SheetHost';
import type { Settings } from '@domain/schemas';
import { AppStoreContext } from '@hooks/useAppStore';
import type * as PickerModule from '@services/native/NativeDateTimePicker';
import type { DateTimePickerProps } from '@services/types';
import { createAppStore } from '@store/createAppStore';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { flushUpdates, pressButtons } from '@test/support/renderApp';

type DialogResult = { action: 'dismissedAction' } | { action: string; timestamp: number };

const isAndroid = Platform.OS === 'android';
let resolveDialog: ((result: DialogResult) => void) | null = null;

function closeDialog(result: DialogResult) {
  resolveDialog?.(result);
  resolveDialog = null;
}

function createDialogModule() {
  return {
    open: jest.fn<Promise<DialogResult>, [Record<string, unknown>]>(
      () =>
        new Promise((resolve) => {
          resolveDialog = resolve;
        }),
    ),
    dismiss() {
      const wasOpen = resolveDialog !== null;
      closeDialog({ action: 'dismissedAction' });
      return Promise.resolve(wasOpen);
    },
  };
}

const dateModule = createDialogModule();
const timeModule = createDialogModule();
Object.assign(NativeModules, {
  RNCDatePicker: dateModule,
  RNCTimePicker: timeModule,
  RNCMaterialDatePicker: createDialogModule(),
  RNCMaterialTimePicker: createDialogModule(),
});
const { NativeDateTimePicker } = jest.requireActual<typeof PickerModule>(
  '@services/native/NativeDateTimePicker',
);

interface RenderOptions extends Partial<DateTimePickerProps> {
  timeZoneName?: string;
  firstWeekday?: Settings['firstWeekday'];
}

async function renderPicker({ timeZoneName, firstWeekday = 1, ...props }: RenderOptions = {}) {
  const services = createFakeServices('2027-03-20T09:00', timeZoneName);
  const appStore = createAppStore(services);
  appStore.store.setState(({ data }) => ({
    data: { ...data, settings: { ...data.settings, firstWeekday } },
  }));
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <AppStoreContext value={appStore}>
      <SheetHost>
        <NativeDateTimePicker
          mode="date"
          title="Date"
          value="2027-03-20T23:30"
          is24Hour
          {...callbacks}
          {...props}
        />
      </SheetHost>
    </AppStoreContext>,
  );
  await flushUpdates();
  return { ...callbacks, lock: appStore.lock, logger: services.logger };
}

function getIosPicker() {
  return screen.UNSAFE_root.find(({ type }) => String(type) === 'RNDateTimePicker');
}

function getNativeDateProps() {
  return isAndroid ? dateModule.open.mock.lastCall?.[0] : getIosPicker().props;
}

async function confirmInstant(mode: DateTimePickerProps['mode'], isoText: string) {
  const timestamp = Date.parse(isoText);
  if (isAndroid) {
    await flushUpdates(() => {
      closeDialog({ action: `${mode}SetAction`, timestamp });
    });
  } else {
    fireEvent(getIosPicker(), 'change', { nativeEvent: { timestamp } });
    await pressButtons('Done');
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

// Los Angeles changes to daylight saving time on 14 March 2027.
describe.each([
  { timeZoneName: 'America/Los_Angeles', earlierOffset: '-08:00', offset: '-07:00' },
  { timeZoneName: 'Pacific/Kiritimati', earlierOffset: '+14:00', offset: '+14:00' },
])('in $timeZoneName', ({ timeZoneName, earlierOffset, offset }) => {
  test('passes the value and the range as instants in the system zone', async () => {
    await renderPicker({ timeZoneName, minimumDate: '2027-03-01', maximumDate: '2027-03-20' });
    expect(getNativeDateProps()).toMatchObject({
      [isAndroid ? 'value' : 'date']: Date.parse(`2027-03-20T23:30${offset}`),
      minimumDate: Date.parse(`2027-03-01T00:00${earlierOffset}`),
      maximumDate: Date.parse(`2027-03-20T23:59${offset}`),
    });
  });

  test.each(['00:00', '23:30'])('returns a date picked at %s unchanged', async (time) => {
    const { onConfirm } = await renderPicker({ timeZoneName, value: `2027-03-20T${time}` });
    await confirmInstant('date', `2027-03-10T${time}${earlierOffset}`);
    expect(onConfirm.mock.calls).toEqual([[`2027-03-10T${time}`]]);
  });

  test('returns a picked time with the date of the value', async () => {
    const { onConfirm } = await renderPicker({ timeZoneName, mode: 'time' });
    await confirmInstant('time', `2027-03-20T00:15${offset}`);
    expect(onConfirm.mock.calls).toEqual([['2027-03-20T00:15']]);
  });
});

test('calls only onCancel when the picker is closed', async () => {
  const { onConfirm, onCancel } = await renderPicker();
  if (isAndroid) {
    await flushUpdates(() => {
      closeDialog({ action: 'dismissedAction' });
    });
  } else {
    await pressButtons('Close');
  }
  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

test('limits the range to maximumDate when minimumDate is later', async () => {
  await renderPicker({ minimumDate: '2027-03-25', maximumDate: '2027-03-20' });
  expect(getNativeDateProps()).toMatchObject({ minimumDate: Date.parse('2027-03-20T00:00Z') });
});

test.each([
  { firstWeekday: 0, locale: 'en-US' },
  { firstWeekday: 1, locale: 'en-GB' },
] as const)('applies firstWeekday $firstWeekday', async ({ firstWeekday, locale }) => {
  await renderPicker({ firstWeekday });
  expect(getNativeDateProps()).toMatchObject(
    isAndroid ? { firstDayOfWeek: firstWeekday } : { locale },
  );
});

if (isAndroid) {
  test('dismisses the dialog on unmount', async () => {
    await renderPicker();
    screen.unmount();
    expect(resolveDialog).toBeNull();
  });

  test('cancels the dialog when the app locks', async () => {
    const { lock, onCancel } = await renderPicker();
    await flushUpdates(() => {
      lock.store.setState({ status: 'locked' });
    });
    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(dateModule.open).toHaveBeenCalledTimes(1);
  });

  test('logs the error and cancels when the dialog fails to open', async () => {
    const error = new Error('No activity is attached');
    dateModule.open.mockRejectedValueOnce(error);
    const { logger, onCancel } = await renderPicker();
    expect(logger.logError).toHaveBeenCalledWith('openDateTimePicker', error);
    expect(onCancel).toHaveBeenCalledTimes(1);
  });
}
