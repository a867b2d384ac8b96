import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { createFakeServices } from '@test/fakes/createFakeServices';
import {
  chooseOption,
  enterText,
  flushUpdates,
  getStatus,
  pressButtons,
  renderApp,
  renderWithHistory,
} from '@test/support/renderApp';

let handlers: (() => boolean | null | undefined)[] = [];

/** Android offers a press to the handler that was added last first. */
function pressBackButton() {
  return flushUpdates(() => {
    handlers.findLast((handler) => handler());
  });
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    const callHandler = () => handler({ type: 'hardwareBackPress', timeStamp: 0 });
    handlers.push(callHandler);
    return {
      remove() {
        handlers = handlers.filter((other) => other !== callHandler);
      },
    };
  });
});

test('returns to the previous onboarding step', async () => {
  await renderApp(createFakeServices());
  await pressButtons('Continue', 'Continue');
  await pressBackButton();
  expect(screen.getByText('How do you wear your patch?')).toBeOnTheScreen();
});

test('closes a sheet', async () => {
  await renderWithHistory('2027-02-03T12:00');
  await pressButtons('Adjust cycle day');
  await pressBackButton();
  expect(getStatus()).toBeOnTheScreen();
});

test('closes only the top one of two sheets', async () => {
  await renderWithHistory('2027-02-09T12:00');
  await pressButtons('Patch changed');
  await chooseOption('Another time');
  await pressButtons('Date');
  await pressBackButton();
  expect(screen.getByText('When did you change it?')).toBeOnTheScreen();
});

test('asks before it discards unsaved edits', async () => {
  await renderWithHistory('2027-02-03T12:00');
  await pressButtons('How do you feel today?');
  enterText('Note', 'Headache');
  await pressBackButton();
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
