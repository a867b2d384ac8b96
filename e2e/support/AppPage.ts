import { readFile } from 'node:fs/promises';
import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';
import type { AppData } from '@domain/schemas';
import type { WallTime } from '@domain/time';
import { toStoredValues } from '@test/support/historyData';
import type { DeviceSwitch } from '../../dev/services/deviceSettings';

/** Wide enough for the developer panel. */
export const DESKTOP_VIEWPORT = { width: 1100, height: 900 };

export interface LaunchOptions {
  now?: WallTime;
  data?: AppData;
  /** Raw storage values, which override those of `data`. */
  storedValues?: Record<string, string>;
  device?: Partial<Record<DeviceSwitch, boolean>>;
  pin?: string;
  /** Reaches `now` through the preview's clock offset, which leaves the browser's timers real. */
  keepsBrowserClock?: boolean;
}

/** Runs in the page. The names are those of AsyncStorage's IndexedDB adapter. */
function writeStoredValues(values: Record<string, string>): Promise<void> {
  return new Promise((resolve) => {
    const request = indexedDB.open('sennight', 1);
    request.onupgradeneeded = () => request.result.createObjectStore('entries');
    request.onsuccess = () => {
      const transaction = request.result.transaction('entries', 'readwrite');
      for (const [key, value] of Object.entries(values)) {
        transaction.objectStore('entries').put(value, key);
      }
      transaction.oncomplete = () => {
        resolve();
      };
    };
  });
}

/** Drives the preview as a user does, through roles and labels. Times are UTC. */
export class AppPage {
  readonly page: Page;
  readonly phone: Locator;
  readonly panel: Locator;
  readonly status: Locator;
  readonly nextAction: Locator;
  readonly sheet: Locator;
  readonly alert: Locator;

  constructor(page: Page) {
    this.page = page;
    this.phone = page.getByRole('main');
    this.panel = page.getByRole('complementary');
    this.status = page.getByTestId('protection-status');
    this.nextAction = page.getByTestId('next-action');
    this.sheet = page.getByRole('dialog');
    this.alert = page.getByRole('alert');
  }

  async launch({
    now = '2027-02-01T12:00',
    data,
    storedValues,
    device,
    pin,
    keepsBrowserClock,
  }: LaunchOptions = {}): Promise<void> {
    const time = Date.parse(`${now}Z`);
    const clockOffset = keepsBrowserClock ? time - Date.now() : 0;
    await this.page.route('/blank', (route) =>
      route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
    );
    await this.page.goto('/blank');
    await this.page.evaluate(writeStoredValues, {
      ...(data && toStoredValues(data)),
      ...(pin !== undefined && { pinAttempts: '{"failedCount":0,"lastFailedAt":0}' }),
      ...storedValues,
    });
    await this.page.evaluate((items) => Object.assign(localStorage, items), {
      'sennight-preview-device': JSON.stringify({
        state: { clockOffset, ...device },
        version: 0,
      }),
      ...(pin !== undefined && { 'sennight-preview-keychain': pin }),
    });
    if (!keepsBrowserClock) {
      await this.page.clock.install({ time });
    }
    await this.page.goto('/');
    await expect(this.phone.getByRole('button').first()).toBeVisible({ timeout: 60_000 });
  }

  /** The time passes with the app in the background. */
  async resumeAt(wallTime: WallTime): Promise<void> {
    await this.setVisibility('hidden');
    await this.page.clock.setSystemTime(new Date(`${wallTime}Z`));
    await this.setVisibility('visible');
  }

  /** `name` is the start of the accessible name. */
  getControl(role: 'button' | 'radio' | 'switch' | 'tab', name: string | RegExp): Locator {
    const escapedName = String(name).replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
    return this.phone.getByRole(role, {
      name: typeof name === 'string' ? new RegExp(`^${escapedName}(?!\\w)`) : name,
    });
  }

  getText(text: string | RegExp): Locator {
    return this.phone.getByText(text).filter({ visible: true }).last();
  }

  getField(name: string): Locator {
    return this.phone.getByRole('textbox', { name, exact: true });
  }

  /** Presses each button in turn. */
  async pressButtons(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) {
      await this.getControl('button', name).click();
    }
  }

  async chooseOption(name: string): Promise<void> {
    await this.getControl('radio', name).click();
  }

  async openTab(name: string): Promise<void> {
    await this.getControl('tab', name).click();
  }

  async openSetting(...names: string[]): Promise<void> {
    await this.openTab('Settings');
    await this.pressButtons(...names);
  }

  async pickDateTime(rowTitle: string, value: string): Promise<void> {
    await this.pressButtons(rowTitle);
    await this.sheet.locator('input').fill(value);
    await this.pressButtons('Done');
  }

  async enterPin(pin: string): Promise<void> {
    await this.pressButtons(...pin.split('').map((digit) => new RegExp(`^${digit}$`)));
  }

  async swipe(testId: string, distance: number): Promise<void> {
    const box = await this.page.getByTestId(testId).boundingBox();
    if (!box) {
      throw new Error(`The element with testId "${testId}" is not visible.`);
    }
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    await this.page.mouse.move(x - distance / 2, y);
    await this.page.mouse.down();
    await this.page.mouse.move(x + distance / 2, y, { steps: 8 });
    await this.page.mouse.up();
  }

  async downloadFile(buttonName: string | RegExp): Promise<string> {
    const download = this.page.waitForEvent('download');
    await this.pressButtons(buttonName);
    return readFile(await (await download).path(), 'utf8');
  }

  async pickFile(text: string, name = 'sennight.json'): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButtons('Restore from file');
    await (await fileChooser).setFiles({ name, mimeType: '', buffer: Buffer.from(text) });
  }

  getScheduledReminders(): Locator {
    return this.panel.getByRole('listitem');
  }

  private async setVisibility(state: DocumentVisibilityState): Promise<void> {
    await this.page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  }
}

/** The app's own log lines, such as "loadState failed: DataError", are expected in fault tests. */
const APP_LOG_PATTERN = /^\w+ failed: /;

export const test = baseTest.extend<{ app: AppPage }>({
  async app({ page }, provideFixture) {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !APP_LOG_PATTERN.test(message.text())) {
        errors.push(message.text());
      }
    });
    await provideFixture(new AppPage(page));
    expect(errors).toEqual([]);
  },
});
