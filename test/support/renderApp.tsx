import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { AppData } from '@domain/schemas';
import { toWallTime, type WallTime } from '@domain/time';
import { createFakeServices, type FakeServices } from '@test/fakes/createFakeServices';
import { PICKER_TEST_ID } from '@test/fakes/FakeDateTimePicker';
import { App } from '../../App';
import { createHistoryData, toStoredValues, type HistoryOptions } from './historyData';

type Name = string | RegExp;

/** Runs `callback`, then the promises that it started and the timers due within `duration` ms. */
export async function flushUpdates(callback?: () => void, duration = 0): Promise<void> {
  await act(async () => {
    callback?.();
    await jest.advanceTimersByTimeAsync(duration);
  });
}

/** Renders the real navigator. Call it again with the same `services` to restart the app. */
export async function renderApp(
  services: FakeServices,
  wrapApp = (app: ReactElement) => app,
): Promise<FakeServices> {
  jest.useFakeTimers();
  render(wrapApp(<App services={services} />));
  await flushUpdates();
  await flushUpdates();
  return services;
}

export function createSeededServices(now: WallTime, data: AppData): FakeServices {
  const services = createFakeServices(now);
  services.storage.values = new Map(Object.entries(toStoredValues(data)));
  return services;
}

export function renderWithHistory(
  now: WallTime,
  history: HistoryOptions = {},
): Promise<FakeServices> {
  return renderApp(createSeededServices(now, createHistoryData(history)));
}

export async function restartApp(services: FakeServices): Promise<void> {
  screen.unmount();
  await renderApp(services);
}

/** The time passes with the app in the background. */
export function resumeAt({ appLifecycle, clock }: FakeServices, wallTime: WallTime): Promise<void> {
  return flushUpdates(() => {
    appLifecycle.emitState('background');
    clock.setWallTime(wallTime);
    appLifecycle.emitState('foreground');
  });
}

export function pressControl(
  role: 'button' | 'radio' | 'switch' | 'tab',
  name: Name,
): Promise<void> {
  const control = screen.getByRole(role, { name });
  return flushUpdates(() => {
    fireEvent.press(control);
  });
}

/** Presses each button in turn. */
export async function pressButtons(...names: Name[]): Promise<void> {
  for (const name of names) {
    await pressControl('button', name);
  }
}

export function chooseOption(name: Name): Promise<void> {
  return pressControl('radio', name);
}

export function openTab(name: string): Promise<void> {
  return pressControl(Platform.OS === 'ios' ? 'button' : 'tab', name);
}

export async function openSetting(...names: Name[]): Promise<void> {
  await openTab('Settings');
  await pressButtons(...names);
}

export function enterText(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function pickDateTime(rowTitle: string, text: string): Promise<void> {
  await pressButtons(rowTitle);
  await flushUpdates(() => {
    fireEvent.changeText(screen.getByTestId(PICKER_TEST_ID), text);
  });
}

/** Toasts ignore Undo for a moment after they appear. */
export async function pressToastUndo(): Promise<void> {
  await flushUpdates(undefined, 500);
  await pressButtons('Undo');
}

export function getStatus() {
  return screen.getByTestId('protection-status');
}

export function getNextAction() {
  return screen.getByTestId('next-action');
}

export function getScheduledTimes({ reminderScheduler, clock }: FakeServices): WallTime[] {
  return reminderScheduler
    .getScheduled()
    .map(({ fireAt }) => toWallTime(fireAt, clock.getTime().timeZone));
}
