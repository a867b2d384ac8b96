import { SegmentedControl } from '@components/ui/SegmentedControl';
import { CYCLE_RANGES, type CycleRange } from '@domain/statistics';
import { rangeLabel } from '@i18n/labels';
import { statisticsText } from '@i18n/statistics';

export const DEFAULT_RANGE: CycleRange = 6;

interface RangeControlProps {
  value: CycleRange;
  onChange: (range: CycleRange) => void;
}

export function RangeControl(props: RangeControlProps) {
  return (
    <SegmentedControl
      label={statisticsText.range}
      values={CYCLE_RANGES}
      valueLabels={rangeLabel}
      {...props}
    />
  );
}
