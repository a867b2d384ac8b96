import Bell from 'lucide-react-native/icons/bell';
import { ReminderTimeRow } from '@components/form/ReminderTimeRow';
import { NotificationPreview } from '@components/reminder/NotificationPreview';
import { Callout } from '@components/ui/Callout';
import { ListGroup } from '@components/ui/ListGroup';
import { SwitchRow } from '@components/ui/SwitchRow';
import { defaultMessages } from '@i18n/notifications';
import { onboardingText } from '@i18n/onboarding';
import { settingsText } from '@i18n/settings';
import type { StepProps } from './onboardingDraft';
import { StepTitle } from './StepHeader';

export function ReminderStep({ draft: { remindersOn, reminderTime }, onChange }: StepProps) {
  return (
    <>
      <StepTitle title={onboardingText.remindersTitle} message={onboardingText.remindersMessage} />
      <ListGroup>
        <SwitchRow
          icon={Bell}
          title={settingsText.reminders}
          isOn={remindersOn}
          onChange={(isOn) => {
            onChange({ remindersOn: isOn });
          }}
        />
        <ReminderTimeRow
          value={reminderTime}
          onChange={(chosenTime) => {
            onChange({ reminderTime: chosenTime });
          }}
        />
      </ListGroup>
      {remindersOn && (
        <>
          <Callout tone="info" message={onboardingText.permissionNote} />
          <NotificationPreview message={defaultMessages.change} time={reminderTime} />
        </>
      )}
    </>
  );
}
