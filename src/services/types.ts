import type { ComponentType } from 'react';
import type { SoundId } from '@constants/sounds';
import type { LocalDate } from '@domain/dates';
import type { TimeContext, WallTime } from '@domain/time';
import type { ReminderScheduler } from './reminderScheduler';

export interface KeyValueStorage {
  /** Resolves with null for a key that holds no value. */
  getMany: (keys: string[]) => Promise<Record<string, string | null>>;
  /** Writes all of `entries` or none. */
  setMany: (entries: Record<string, string>) => Promise<void>;
  /** Removes all of `keys` or none. */
  removeMany: (keys: string[]) => Promise<void>;
}

export interface Clock {
  getTime: () => TimeContext;
  /** Reads the system's time zone again. */
  refreshTimeZone: () => void;
}

export type LifecycleState = 'foreground' | 'background';

export interface AppLifecycle {
  /** Returns the function that removes `listener`. */
  subscribe: (listener: (state: LifecycleState) => void) => () => void;
}

export interface SoundPlayer {
  /** Stops the current sound and resolves once `soundId` has started. */
  playSound: (soundId: SoundId) => Promise<void>;
  stopSound: () => void;
}

export interface MailComposer {
  /** Resolves with false when no app opened `mailtoUrl`. */
  openComposer: (mailtoUrl: string) => Promise<boolean>;
}

export interface ClipboardWriter {
  copyText: (text: string) => void;
}

export interface Haptics {
  triggerConfirmation: () => void;
}

/** Every page except `notifications` exists on Android only. */
export interface SystemSettings {
  openNotificationSettings: () => Promise<void>;
  openChannelSettings: (soundId: SoundId) => Promise<void>;
  openExactAlarmSettings: () => Promise<void>;
  openBatterySettings: () => Promise<void>;
}

export interface OutputFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface InputFile {
  byteCount: number;
  /** Decodes the file as UTF-8. */
  readText: () => Promise<string>;
}

export interface FileDialogs {
  /** Resolves with false when the user cancels the dialog. */
  saveFile: (file: OutputFile) => Promise<boolean>;
  /** Resolves with null when the user cancels the dialog. */
  pickFile: () => Promise<InputFile | null>;
}

/** One string in the system keychain. */
export interface SecretStorage {
  /** Resolves with null when no secret is stored, and rejects when the keychain is unreadable. */
  readSecret: () => Promise<string | null>;
  writeSecret: (secret: string) => Promise<void>;
  deleteSecret: () => Promise<void>;
}

export interface Logger {
  /** `operation` is a constant string and must not contain user data. */
  logError: (operation: string, error: unknown) => void;
}

/** The picker is open while it is mounted. */
export interface DateTimePickerProps {
  /** The part of `value` that the picker edits; the other part is returned unchanged. */
  mode: 'date' | 'time';
  title: string;
  value: WallTime;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  is24Hour: boolean;
  onConfirm: (value: WallTime) => void;
  onCancel: () => void;
}

export interface Services {
  appLifecycle: AppLifecycle;
  clipboard: ClipboardWriter;
  clock: Clock;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  fileDialogs: FileDialogs;
  haptics: Haptics;
  logger: Logger;
  mailComposer: MailComposer;
  reminderScheduler: ReminderScheduler;
  secretStorage: SecretStorage;
  soundPlayer: SoundPlayer;
  storage: KeyValueStorage;
  systemSettings: SystemSettings;
}
