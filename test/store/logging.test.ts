import { createLogger } from '@services/native/logger';
import { flushPromises, loadStore, type StoreDriver } from '@test/support/StoreDriver';
import { ACTION_CASES, createDay20Store, LOCK_CASES } from './faultCases';

/** An operation name, an error class and an optional error code. */
const LOG_LINE_PATTERN = /^[A-Za-z]+ failed: [A-Za-z]+(?: \([A-Za-z]+\))?$/;

let logLines: string[];

beforeEach(() => {
  logLines = [];
  for (const method of ['debug', 'info', 'log', 'warn', 'error'] as const) {
    jest.spyOn(console, method).mockImplementation((...values: unknown[]) => {
      logLines.push(values.join(' '));
    });
  }
});

afterEach(() => {
  jest.restoreAllMocks();
});

function installRealLogger({ services }: StoreDriver): void {
  const logger = createLogger();
  services.logger.logError.mockImplementation((operation, error) => {
    logger.logError(operation, error);
    return undefined;
  });
}

const rejectWithInput = (input: unknown) => Promise.reject(new Error(JSON.stringify(input)));

test('no log line holds her data when native errors quote their input', async () => {
  const faultCases = Object.values({ ...ACTION_CASES, ...LOCK_CASES });
  for (const { createDriver = createDay20Store, run } of faultCases) {
    const driver = await createDriver();
    installRealLogger(driver);
    driver.services.storage.setMany = rejectWithInput;
    driver.services.reminderScheduler.scheduleReminder = rejectWithInput;
    await Promise.allSettled([run(driver.appStore)]);
    await flushPromises();
  }
  expect(logLines).toContain('saveRollover failed: Error');
  expect(logLines.filter((line) => !LOG_LINE_PATTERN.test(line))).toEqual([]);
});

test.each(['[{"note":"Private note', '[{"date":"Private note"}]'])(
  'no log line quotes the unreadable entries %s',
  async (text) => {
    const driver = await createDay20Store();
    installRealLogger(driver);
    driver.services.storage.values.set('dayEntries', text);
    await loadStore(driver.services);
    expect(logLines).toEqual(['loadState failed: DataError (invalidValue)']);
  },
);
