import type { KeyValueStorage } from '@services/types';

export class FakeStorage implements KeyValueStorage {
  values = new Map<string, string>();
  failsWrites = false;
  failsReads = false;
  callCount = 0;
  /** The value of `callCount` at which one call fails. */
  failingCallIndex: number | null = null;

  getMany = (keys: string[]) =>
    this.run(this.failsReads, () =>
      Object.fromEntries(keys.map((key) => [key, this.values.get(key) ?? null])),
    );

  setMany = (entries: Record<string, string>) =>
    this.run(this.failsWrites, () => {
      this.values = new Map([...this.values, ...Object.entries(entries)]);
    });

  removeMany = (keys: string[]) =>
    this.run(this.failsWrites, () => {
      this.values = new Map([...this.values].filter(([key]) => !keys.includes(key)));
    });

  private run<Result>(shouldFail: boolean, operation: () => Result): Promise<Result> {
    const callIndex = this.callCount++;
    return shouldFail || callIndex === this.failingCallIndex
      ? Promise.reject(new Error(`Storage call ${callIndex} failed.`))
      : Promise.resolve(operation());
  }
}
