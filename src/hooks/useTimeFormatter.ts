import { useMemo } from 'react';
import { createTimeFormatter, type TimeFormatter } from '@i18n/format';
import { useAppState } from './useAppStore';

export function useTimeFormatter(): TimeFormatter {
  const timeFormat = useAppState(({ data }) => data.settings.timeFormat);
  const timeZone = useAppState(({ time }) => time.timeZone);
  return useMemo(() => createTimeFormatter(timeFormat, timeZone), [timeFormat, timeZone]);
}
