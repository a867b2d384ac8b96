import { StyleSheet } from 'react-native';
import { StartAnswerOptions } from '@components/cycle/StartAnswerOptions';
import { DateTimeRow } from '@components/form/DateTimeRow';
import { AppText } from '@components/ui/AppText';
import { ErrorMessage } from '@components/ui/ErrorMessage';
import { ListGroup } from '@components/ui/ListGroup';
import { countDaysBetween } from '@domain/dates';
import { getEarliestStartDate, getStartAnswers } from '@domain/startFirstCycle';
import { createWallTime, getDatePart } from '@domain/time';
import { useCurrentDate } from '@hooks/useAppStore';
import { onboardingText } from '@i18n/onboarding';
import { spacing } from '@theme/metrics';
import type { StepProps } from './onboardingDraft';
import { StepTitle } from './StepHeader';

export function StartDateStep({ draft: { startDate, answer }, onChange }: StepProps) {
  const today = useCurrentDate();
  const answers = getStartAnswers(startDate, today);
  const isInRange = answers.length > 0;
  return (
    <>
      <StepTitle title={onboardingText.startTitle} message={onboardingText.startMessage} />
      <ListGroup>
        <DateTimeRow
          mode="date"
          title={onboardingText.startDate}
          value={createWallTime(startDate, '12:00')}
          minimumDate={getEarliestStartDate(today)}
          maximumDate={today}
          onChange={(wallTime) => {
            onChange({ startDate: getDatePart(wallTime) });
          }}
        />
        {isInRange && (
          <AppText color="primary" variant="bodyStrong" style={styles.cycleDay}>
            {onboardingText.formatCycleDay(countDaysBetween(startDate, today) + 1)}
          </AppText>
        )}
      </ListGroup>
      <ErrorMessage message={isInRange ? null : onboardingText.startDateOutOfRange} />
      {isInRange && (
        <StartAnswerOptions
          answers={answers}
          value={answer}
          onChange={(chosenAnswer) => {
            onChange({ answer: chosenAnswer });
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cycleDay: { paddingVertical: spacing.md },
});
