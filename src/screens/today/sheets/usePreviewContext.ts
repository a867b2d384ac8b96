import { createProjectionIdGenerator, type ScheduleContext } from '@domain/schedule';
import { useAppState } from '@hooks/useAppStore';

/** Returns a context for computing the outcome that a sheet states before it is saved. */
export function usePreviewContext(): ScheduleContext {
  return { ...useAppState(({ time }) => time), createId: createProjectionIdGenerator() };
}
