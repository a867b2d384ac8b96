import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '@components/ui/Button';
import { Callout } from '@components/ui/Callout';
import { ErrorMessage } from '@components/ui/ErrorMessage';
import { ListGroup } from '@components/ui/ListGroup';
import { ListRow } from '@components/ui/ListRow';
import { StackScreen } from '@components/ui/StackScreen';
import { useToastPresenter } from '@components/ui/ToastHost';
import { useAppState, useAppStore, useSettings } from '@hooks/useAppStore';
import { useTimeFormatter } from '@hooks/useTimeFormatter';
import { useToastAction } from '@hooks/useToastAction';
import { commonText } from '@i18n/common';
import { eventLabel } from '@i18n/labels';
import { reminderCheckText, reminderKindLabel } from '@i18n/reminderCheck';
import { DeliveryChecks } from './components/DeliveryChecks';

const LISTED_REMINDER_COUNT = 5;

export function ReminderCheckScreen() {
  const { actions } = useAppStore();
  const { remindersOn } = useSettings();
  const { formatWallTime } = useTimeFormatter();
  const showToast = useToastPresenter();
  const runAction = useToastAction();
  const delivery = useAppState((state) => state.delivery);
  const reminders = useAppState(
    useShallow(({ scheduledReminders, time }) =>
      scheduledReminders
        .filter(({ fireAt }) => Date.parse(fireAt) > time.now)
        .slice(0, LISTED_REMINDER_COUNT),
    ),
  );
  const isBlocked =
    delivery?.permissionStatus === 'denied' || delivery?.restrictions?.isChannelBlocked === true;

  function sendTestReminder() {
    if (isBlocked) {
      showToast({ message: reminderCheckText.testBlocked, isError: true });
      return;
    }
    runAction(async () => {
      await actions.sendTestReminder();
      showToast({ message: reminderCheckText.testSent });
    }, reminderCheckText.testFailed);
  }

  return (
    <StackScreen
      title={reminderCheckText.title}
      footer={
        <Button label={reminderCheckText.sendTest} icon={BellRing} onPress={sendTestReminder} />
      }
    >
      {!remindersOn && (
        <Callout tone="warning" icon={BellOff} message={reminderCheckText.remindersOff} />
      )}
      {delivery?.hasSchedulingFailed && !isBlocked && (
        <>
          <ErrorMessage message={reminderCheckText.schedulingFailed} />
          <Button
            label={commonText.retry}
            variant="secondary"
            isCompact
            onPress={() => {
              runAction(actions.rescheduleReminders);
            }}
          />
        </>
      )}
      {delivery && <DeliveryChecks delivery={delivery} />}
      <ListGroup title={reminderCheckText.upcomingGroup}>
        {reminders.map(({ notificationId, fireAt, kind, eventType }) => (
          <ListRow
            key={notificationId}
            title={formatWallTime(fireAt)}
            detail={
              eventType
                ? `${eventLabel[eventType]} · ${reminderKindLabel[kind]}`
                : reminderKindLabel[kind]
            }
          />
        ))}
        {reminders.length === 0 && (
          <ListRow icon={BellOff} tone="neutral" title={reminderCheckText.noneScheduled} />
        )}
      </ListGroup>
    </StackScreen>
  );
}
