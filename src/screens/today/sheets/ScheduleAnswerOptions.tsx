import { RadioGroup } from '@components/ui/RadioGroup';
import { commonText } from '@i18n/common';

export type ScheduleAnswer = 'yes' | 'no';

const options: { value: ScheduleAnswer; label: string }[] = [
  { value: 'yes', label: commonText.yesOnSchedule },
  { value: 'no', label: commonText.noOrNotSure },
];

interface ScheduleAnswerOptionsProps {
  label: string;
  value: ScheduleAnswer | null;
  onChange: (answer: ScheduleAnswer) => void;
}

export function ScheduleAnswerOptions(props: ScheduleAnswerOptionsProps) {
  return <RadioGroup options={options} {...props} />;
}
