import { getEventKey, getPendingEvents, isDone } from '@domain/events';
import { onboardWith, recordOff, recordPatch, startInWeek } from '@test/support/scenario';
import { createOnboardedStore } from '@test/support/StoreDriver';

// prettier-ignore
test.each([
  ['a change at the start of its day', 'recorded', startInWeek(1), '02-08T00:00', 'change:2027-02-08'],
  ['a change at the end of its day', 'recorded', startInWeek(1), '02-08T23:59', 'change:2027-02-08'],
  ['a removal on its day', 'recorded', startInWeek(3), '02-22T07:00', 'remove:2027-02-22'],
  ['an apply after an unrecorded removal', 'recorded', startInWeek(3), '03-01T09:00', 'apply:2027-03-01'],
  ['a change after a short detachment', 'recorded', startInWeek(1, recordOff('02-08 07:00')), '02-08T09:00', 'change:2027-02-08'],
  ['an overdue change', 'needsConfirmation', startInWeek(1), '02-09T00:00', 'change:2027-02-08'],
  ['an overdue removal', 'needsConfirmation', startInWeek(3), '02-23T09:00', 'remove:2027-02-22'],
  ['a change after a forgotten one', 'needsConfirmation', startInWeek(1), '02-15T09:00', 'change:2027-02-15'],
  ['a removal after a forgotten change', 'needsConfirmation', startInWeek(2), '02-22T09:00', 'remove:2027-02-22'],
  ['a change that restarts the cycle', 'needsConfirmation', startInWeek(1, recordOff('02-06 09:00')), '02-08T09:00', 'change:2027-02-08'],
  ['the first patch', 'needsConfirmation', onboardWith({ answer: 'notAppliedYet' }), '02-01T10:00', 'apply:2027-02-01'],
  ['a change that is not due yet', 'stale', startInWeek(1), '02-07T23:59', 'change:2027-02-08'],
  ['a change that is done', 'stale', startInWeek(2), '02-08T12:00', 'change:2027-02-08'],
  ['a change that a restart deleted', 'stale', startInWeek(1, recordPatch('02-11 10:00')), '02-15T09:00', 'change:2027-02-15'],
  ['a removal during a detachment', 'stale', startInWeek(3, recordOff('02-20 09:00')), '02-22T09:00', 'remove:2027-02-22'],
])('%s has the outcome %s', async (_title, expectedOutcome, buildHistory, time, eventKey) => {
  const driver = await buildHistory();
  await driver.resumeAt(`2027-${time}`);
  const previousData = driver.data;
  const outcome = await driver.actions.recordDueEvent(eventKey);
  expect({ outcome, hasChanged: driver.data !== previousData }).toEqual({
    outcome: expectedOutcome,
    hasChanged: expectedOutcome === 'recorded',
  });
});

test('an action that is delivered three times records once', async () => {
  const driver = await createOnboardedStore();
  await driver.resumeAt('2027-02-08T09:05');
  await Promise.all([1, 2, 3].map(() => driver.actions.recordDueEvent('change:2027-02-08')));
  const { events } = driver.data;
  expect({
    done: events.filter(isDone).map(getEventKey),
    pending: getPendingEvents(events).map(getEventKey),
  }).toEqual({
    done: ['apply:2027-02-01', 'change:2027-02-08'],
    pending: ['change:2027-02-15', 'remove:2027-02-22'],
  });
});
