import type { FirstCycleInput, StartAnswer } from '@domain/startFirstCycle';

export interface OnboardingDraft extends Omit<FirstCycleInput, 'answer'> {
  answer: StartAnswer | null;
}

export interface StepProps {
  draft: OnboardingDraft;
  onChange: (changes: Partial<OnboardingDraft>) => void;
}
