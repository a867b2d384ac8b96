import isDeepEqual from 'fast-deep-equal';
import { createContext, use, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { History } from '@domain/calendar';
import type { LocalDate } from '@domain/dates';
import type { AppData, Settings } from '@domain/schemas';
import { getToday } from '@domain/time';
import type { AppState } from '@store/appState';
import type { AppStore } from '@store/createAppStore';
import type { LockState } from '@store/lockController';

export const AppStoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  const appStore = use(AppStoreContext);
  if (!appStore) {
    throw new Error('useAppStore requires an AppStoreContext provider.');
  }
  return appStore;
}

export function useAppState<Selection>(select: (state: AppState) => Selection): Selection {
  return useStore(useAppStore().store, select);
}

export function useLockState<Selection>(select: (state: LockState) => Selection): Selection {
  return useStore(useAppStore().lock.store, select);
}

/** For a `derive` that builds a new value on each call. Re-renders only when the content changes. */
export function useDerivedState<Derived>(derive: (state: AppState) => Derived): Derived {
  const previous = useRef<{ value: Derived }>(null);
  return useAppState((state) => {
    const value = derive(state);
    if (!previous.current || !isDeepEqual(previous.current.value, value)) {
      previous.current = { value };
    }
    return previous.current.value;
  });
}

export function useSettings(): Settings {
  return useAppState(({ data }) => data.settings);
}

export function useHistory(): History {
  return useAppState(
    useShallow(({ data: { cycles, events, dayEntries, settings } }) => ({
      cycles,
      events,
      dayEntries,
      settings,
    })),
  );
}

export function useCurrentDate(): LocalDate {
  return useAppState(({ time }) => getToday(time));
}

/** Returns the data as it was on mount, so that a sheet does not describe its own saved result. */
export function useInitialData(): AppData {
  const { store } = useAppStore();
  const [data] = useState(() => store.getState().data);
  return data;
}
