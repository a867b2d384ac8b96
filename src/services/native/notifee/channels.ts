import notifee, { AndroidImportance, AndroidVisibility } from '@notifee/react-native';
import type { SoundId } from '@constants/sounds';
import { notificationChrome } from '@i18n/notificationChrome';
import { soundLabels } from '@i18n/sounds';

/** Android fixes a channel's sound and importance at creation. Increment this to change either. */
const CHANNEL_VERSION = 1;

export function getChannelId(soundId: SoundId): string {
  return `reminders-${soundId}-v${CHANNEL_VERSION}`;
}

/** Idempotent: an existing channel keeps the settings that the user gave it. */
export async function createChannel(soundId: SoundId): Promise<void> {
  await notifee.createChannel({
    id: getChannelId(soundId),
    name: notificationChrome.formatChannelName(soundLabels[soundId]),
    importance: AndroidImportance.HIGH,
    visibility: AndroidVisibility.PRIVATE,
    // The name of the `res/raw` resource, which has no extension.
    sound: soundId,
  });
}
