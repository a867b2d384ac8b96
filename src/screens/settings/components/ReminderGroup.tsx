import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Music from 'lucide-react-native/icons/music';
import { ReminderTimeRow } from '@components/form/ReminderTimeRow';
import { RouteRow } from '@components/navigation/RouteRow';
import { ListGroup } from '@components/ui/ListGroup';
import { SheetRow } from '@components/ui/SheetRow';
import { SwitchRow } from '@components/ui/SwitchRow';
import { LEAD_MINUTES } from '@domain/schemas';
import { useAppState, useAppStore, useSettings } from '@hooks/useAppStore';
import { useTimeFormatter } from '@hooks/useTimeFormatter';
import { useToastAction } from '@hooks/useToastAction';
import { commonText } from '@i18n/common';
import { reminderCheckText } from '@i18n/reminderCheck';
import { leadLabel, settingsText } from '@i18n/settings';
import { soundLabels } from '@i18n/sounds';
import { findDeliveryProblem } from '@store/appState';
import { SoundSheet } from '../sheets/SoundSheet';
import { ChoiceRow } from './ChoiceRow';

function ReminderSwitch() {
  const { actions } = useAppStore();
  const { remindersOn } = useSettings();
  const { formatWallTime } = useTimeFormatter();
  const runAction = useToastAction();
  const isBlocked = useAppState((state) => findDeliveryProblem(state) === 'blocked');
  const nextFireAt = useAppState(
    ({ scheduledReminders, time }) =>
      scheduledReminders.find(({ fireAt }) => Date.parse(fireAt) > time.now)?.fireAt,
  );
  const activeDetail = nextFireAt
    ? settingsText.formatNextReminder(formatWallTime(nextFireAt))
    : commonText.on;
  const detail = remindersOn ? activeDetail : commonText.off;
  return (
    <SwitchRow
      icon={isBlocked ? BellOff : Bell}
      tone={isBlocked ? 'warning' : 'primary'}
      title={settingsText.reminders}
      detail={isBlocked ? settingsText.notificationsBlocked : detail}
      detailColor={isBlocked ? 'warning' : 'textSecondary'}
      isOn={remindersOn}
      onChange={(isOn) => {
        runAction(async () => {
          await actions.updateSettings({ remindersOn: isOn });
          if (isOn) {
            await actions.requestNotificationPermission();
          }
        });
      }}
    />
  );
}

export function ReminderGroup() {
  const { actions } = useAppStore();
  const { reminderTime, soundId, messages } = useSettings();
  const runAction = useToastAction();
  return (
    <ListGroup title={settingsText.reminders}>
      <ReminderSwitch />
      <ReminderTimeRow
        value={reminderTime}
        onChange={(chosenTime) => {
          runAction(() => actions.setReminderTime(chosenTime));
        }}
      />
      <ChoiceRow
        settingName="leadMinutes"
        icon={AlarmClock}
        title={settingsText.advanceReminder}
        values={LEAD_MINUTES}
        valueLabels={leadLabel}
      />
      <SheetRow
        icon={Music}
        title={settingsText.sound}
        detail={soundLabels[soundId]}
        renderSheet={(closeSheet) => <SoundSheet onClose={closeSheet} />}
      />
      <RouteRow
        routeName="MessageTexts"
        icon={MessageSquareText}
        title={settingsText.messageTexts}
        detail={messages.change}
        detailLineCount={1}
      />
      <RouteRow
        routeName="ReminderCheck"
        icon={ListChecks}
        title={reminderCheckText.title}
        detail={reminderCheckText.rowDetail}
      />
    </ListGroup>
  );
}
