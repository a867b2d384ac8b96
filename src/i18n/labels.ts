import type { Phase } from '@domain/cycles';
import type { EventOutcome } from '@domain/eventOutcome';
import type { ApplicationSite, CycleMode, Flow, PatchEvent, Wellbeing } from '@domain/schemas';
import type { CycleRange } from '@domain/statistics';

export const phaseLabel: Record<Phase, string> = {
  week1: 'Patch week 1',
  week2: 'Patch week 2',
  week3: 'Patch week 3',
  week4: 'Patch week 4',
  patchFree: 'Patch-free week',
};

export const modeDescription: Record<CycleMode, string> = {
  '21/7': 'Three patches, then a patch-free week',
  '28/0': 'A new patch every week, no break',
};

export const wellbeingLabel: Record<Wellbeing, string> = {
  1: 'Very bad',
  2: 'Bad',
  3: 'Okay',
  4: 'Good',
  5: 'Very good',
};

export const flowLabel: Record<Flow, string> = {
  none: 'None',
  spotting: 'Spotting',
  light: 'Light',
  medium: 'Medium',
  heavy: 'Heavy',
};

export const eventLabel: Record<PatchEvent['type'], string> = {
  apply: 'Apply patch',
  change: 'Change patch',
  remove: 'Remove patch',
  replace: 'New patch',
  detach: 'Patch came off',
};

export const outcomeLabel: Record<EventOutcome, string> = {
  recorded: 'Recorded',
  inferred: 'As scheduled',
  late: 'Late',
  missed: 'Missed',
  detached: 'Came off',
  overdue: 'Not recorded',
  upcoming: 'Upcoming',
};

export const siteLabel: Record<ApplicationSite, string> = {
  leftAbdomen: 'Left abdomen',
  rightAbdomen: 'Right abdomen',
  leftButtock: 'Left buttock',
  rightButtock: 'Right buttock',
  leftArm: 'Left upper outer arm',
  rightArm: 'Right upper outer arm',
  leftBack: 'Left upper back',
  rightBack: 'Right upper back',
};

export const rangeLabel: Record<CycleRange, string> = {
  3: '3 cycles',
  6: '6 cycles',
  12: '12 cycles',
  all: 'All',
};
