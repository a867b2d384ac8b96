import { createStore } from 'zustand/vanilla';
import { createJSONStorage, persist } from 'zustand/middleware';

export const deviceSwitchLabels = {
  deniesPermission: 'Deny the permission',
  deniesExactAlarms: 'Deny exact alarms',
  failsScheduling: 'Fail scheduling',
  failsWrites: 'Fail writes',
  lacksMailApp: 'No mail app',
};

export type DeviceSwitch = keyof typeof deviceSwitchLabels;

type DeviceSettings = Partial<Record<DeviceSwitch, boolean>> & {
  /** Added to `Date.now()`, in milliseconds. */
  clockOffset: number;
};

/** The state of the simulated phone, which the developer panel edits. It survives a reload. */
export const deviceSettings = createStore(
  persist<DeviceSettings>(() => ({ clockOffset: 0 }), {
    name: 'sennight-preview-device',
    storage: createJSONStorage(() => localStorage),
  }),
);
