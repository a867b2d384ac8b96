import { createHistoryData, type HistoryOptions } from '@test/support/historyData';
import type { AppPage, LaunchOptions } from '../support/AppPage';
import { createSampleData, SAMPLE_TIME } from '../support/sampleData';

/** Brings the app into one state, for a screenshot and an accessibility scan. */
export type Scene = (app: AppPage) => Promise<void>;
type Step = string | RegExp | Scene;

/** A string or a pattern in `steps` presses the button of that name. */
export function createScene(getOptions: () => LaunchOptions, ...steps: Step[]): Scene {
  return async (app) => {
    await app.launch(getOptions());
    for (const step of steps) {
      await (typeof step === 'function' ? step(app) : app.pressButtons(step));
    }
  };
}

/** `time` is `MM-DDTHH:mm` in 2027. */
export const startAt =
  (time: string, history: HistoryOptions = {}, options: LaunchOptions = {}) =>
  (): LaunchOptions => ({ now: `2027-${time}`, data: createHistoryData(history), ...options });

export const startWithTenYears = (): LaunchOptions => ({
  now: SAMPLE_TIME,
  data: createSampleData(10),
});

export const openTab =
  (name: string): Scene =>
  (app) =>
    app.openTab(name);

export const chooseOption =
  (name: string): Scene =>
  (app) =>
    app.chooseOption(name);

export const fillField =
  (name: string, text: string): Scene =>
  (app) =>
    app.getField(name).fill(text);

export const scrollToText =
  (text: string | RegExp): Scene =>
  (app) =>
    app.getText(text).evaluate((element) => {
      element.scrollIntoView({ block: 'center' });
    });

export const LONG_TEXT =
  'Headache after lunch 😣 and a long walk. Größere Müdigkeit, 頭痛がする. '.repeat(9);
