import { AppText } from '@components/ui/AppText';
import { RadioGroup } from '@components/ui/RadioGroup';
import type { StartAnswer } from '@domain/startFirstCycle';
import { onboardingText, startAnswerLabel } from '@i18n/onboarding';

interface StartAnswerOptionsProps<Answer> {
  answers: Answer[];
  value: Answer | null;
  onChange: (answer: Answer) => void;
}

export function StartAnswerOptions<Answer extends StartAnswer>({
  answers,
  value,
  onChange,
}: StartAnswerOptionsProps<Answer>) {
  const question =
    answers[0] === 'onSchedule'
      ? onboardingText.scheduleQuestion
      : onboardingText.startMethodQuestion;
  const options = answers.map((answer) => ({ value: answer, label: startAnswerLabel[answer] }));
  return (
    <>
      <AppText role="heading" variant="heading">
        {question}
      </AppText>
      <RadioGroup label={question} options={options} value={value} onChange={onChange} />
    </>
  );
}
