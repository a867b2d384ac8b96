import { getPendingEvents, isDone, isNewPatch, type DoneEvent } from './events';
import type { PatchEvent } from './schemas';

export type PatchState = 'notStarted' | 'on' | 'patchFree' | 'detached';

export function getPatchState(events: PatchEvent[]): PatchState {
  const latestEvent = events.findLast(isDone);
  if (!latestEvent) {
    return 'notStarted';
  }
  if (isNewPatch(latestEvent)) {
    return 'on';
  }
  // An adjustment can move a recorded removal into a patch week, where it is a detachment.
  const nextType = getPendingEvents(events)[0]?.type ?? 'apply';
  return latestEvent.type === 'remove' && nextType === 'apply' ? 'patchFree' : 'detached';
}

/** Returns the event that took the patch off, while no new patch has followed it. */
export function findDetachment(events: PatchEvent[]): DoneEvent | undefined {
  return getPatchState(events) === 'detached' ? events.findLast(isDone) : undefined;
}
