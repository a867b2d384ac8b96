import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState } from 'react';
import { ModeOptions } from '@components/cycle/ModeOptions';
import { RestoreControl } from '@components/data/RestoreControl';
import { Button } from '@components/ui/Button';
import { ErrorMessage } from '@components/ui/ErrorMessage';
import { FullScreen } from '@components/ui/FullScreen';
import { SlideTransition } from '@components/ui/SlideTransition';
import { getStartAnswers } from '@domain/startFirstCycle';
import { useAppStore, useCurrentDate, useSettings } from '@hooks/useAppStore';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useBackButton } from '@hooks/useBackButton';
import { onboardingText } from '@i18n/onboarding';
import { layout } from '@theme/layout';
import type { OnboardingDraft } from './components/onboardingDraft';
import { ReminderStep } from './components/ReminderStep';
import { StartDateStep } from './components/StartDateStep';
import { StepHeader, StepTitle } from './components/StepHeader';
import { WelcomeStep } from './components/WelcomeStep';

const STEPS = ['welcome', 'mode', 'startDate', 'reminders'] as const;

export function OnboardingScreen() {
  const { actions } = useAppStore();
  const { mode, reminderTime, remindersOn } = useSettings();
  const today = useCurrentDate();
  const { run, errorMessage } = useAsyncAction();
  const [stepIndex, setStepIndex] = useState(0);
  const [draft, setDraft] = useState<OnboardingDraft>({
    mode,
    reminderTime,
    remindersOn,
    startDate: today,
    answer: null,
  });

  // Another start date, or midnight passing, can invalidate the answer.
  const answer =
    getStartAnswers(draft.startDate, today).find((candidate) => candidate === draft.answer) ?? null;
  const step =
    STEPS[stepIndex] === 'reminders' && !answer ? 'startDate' : (STEPS[stepIndex] ?? 'welcome');
  const visibleIndex = STEPS.indexOf(step);
  const isLastStep = step === 'reminders';

  function updateDraft(changes: Partial<OnboardingDraft>) {
    setDraft({ ...draft, ...changes });
  }

  function goBack() {
    setStepIndex(visibleIndex - 1);
  }

  function goForward() {
    if (!isLastStep || !answer) {
      setStepIndex(visibleIndex + 1);
      return;
    }
    run(async () => {
      if (draft.remindersOn) {
        await actions.requestNotificationPermission();
      }
      await actions.startFirstCycle({ ...draft, answer });
    });
  }

  useBackButton(visibleIndex > 0, goBack);

  return (
    <FullScreen
      isCentered={step === 'welcome'}
      scrollResetKey={step}
      header={
        step === 'welcome' ? undefined : (
          <StepHeader stepIndex={visibleIndex} stepCount={STEPS.length} onBack={goBack} />
        )
      }
      footer={
        <>
          <ErrorMessage message={errorMessage} />
          <Button
            label={isLastStep ? onboardingText.start : onboardingText.continue}
            trailingIcon={isLastStep ? undefined : ArrowRight}
            isDisabled={step === 'startDate' && !answer}
            onPress={goForward}
          />
          {step === 'welcome' && <RestoreControl appearance="button" />}
        </>
      }
    >
      <SlideTransition position={visibleIndex} style={layout.stack}>
        {step === 'welcome' && <WelcomeStep />}
        {step === 'mode' && (
          <>
            <StepTitle title={onboardingText.modeTitle} message={onboardingText.modeMessage} />
            <ModeOptions
              value={draft.mode}
              onChange={(chosenMode) => {
                updateDraft({ mode: chosenMode });
              }}
            />
          </>
        )}
        {step === 'startDate' && <StartDateStep draft={draft} onChange={updateDraft} />}
        {step === 'reminders' && <ReminderStep draft={draft} onChange={updateDraft} />}
      </SlideTransition>
    </FullScreen>
  );
}
