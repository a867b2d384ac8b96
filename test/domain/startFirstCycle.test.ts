import { getDueDate, isDone } from '@domain/events';
import { getStartAnswers, START_METHODS } from '@domain/startFirstCycle';
import { createOnboardedStore, loadStore } from '@test/support/StoreDriver';

test.each([
  ['tomorrow', '2027-03-01', []],
  ['day 1', '2027-02-28', [...START_METHODS, 'notAppliedYet']],
  ['day 2', '2027-02-27', START_METHODS],
  ['day 8', '2027-02-21', START_METHODS],
  ['day 9', '2027-02-20', ['onSchedule', 'notOnSchedule']],
  ['day 28', '2027-02-01', ['onSchedule', 'notOnSchedule']],
  ['day 29', '2027-01-31', []],
])('offers the answers that apply to %s', (_title, startDate, expectedAnswers) => {
  expect(getStartAnswers(startDate, '2027-02-28')).toEqual(expectedAnswers);
});

test.each([
  ['notAppliedYet', '2027-02-01T12:00', []],
  ['alreadyUsing', '2027-02-08T12:00', ['2027-02-01']],
  ['notOnSchedule', '2027-02-18T12:00', ['2027-02-01']],
  ['onSchedule', '2027-02-15T12:00', ['2027-02-01', '2027-02-08']],
  ['onSchedule', '2027-02-23T12:00', ['2027-02-01', '2027-02-08', '2027-02-15', '2027-02-22']],
] as const)('the answer %s at %s infers the events on %j', async (answer, now, expectedDates) => {
  const { data } = await createOnboardedStore({ answer, now });
  expect(data.events.filter(isDone).map(getDueDate)).toEqual(expectedDates);
});

test.each([
  ['2027-02-01T07:00', '2027-02-01T07:00:00.000+00:00'],
  ['2027-02-01T12:00', '2027-02-01T09:00:00.000+00:00'],
])('at %s the first patch is done at the earlier of now and its due time', async (now, doneAt) => {
  const { data } = await createOnboardedStore({ now });
  expect(data.events[0]).toMatchObject({ doneAt, eventSource: 'inferred' });
});

test.each([
  ['alreadyUsing', 'protected'],
  ['firstDayOfPeriod', 'protected'],
  ['other', 'reduced'],
] as const)('the start method %s gives the status %s', async (answer, expectedLevel) => {
  const { summary } = await createOnboardedStore({ answer });
  expect(summary.status.level).toBe(expectedLevel);
});

test('refuses an answer that does not apply to the start date', async () => {
  await expect(createOnboardedStore({ answer: 'onSchedule' })).rejects.toThrow(RangeError);
});

test.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
  'the start date is unchanged after three reloads in %s',
  async (timeZoneName) => {
    const { services } = await createOnboardedStore({ timeZoneName });
    await loadStore(services);
    await loadStore(services);
    const { summary } = await loadStore(services);
    expect(summary).toMatchObject({ cycle: { startDate: '2027-02-01' }, cycleDay: 1 });
  },
);
