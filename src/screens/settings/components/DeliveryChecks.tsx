import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Button } from '@components/ui/Button';
import { ListGroup } from '@components/ui/ListGroup';
import { ListRow } from '@components/ui/ListRow';
import { useAppStore, useSettings } from '@hooks/useAppStore';
import { useToastAction } from '@hooks/useToastAction';
import { errorText } from '@i18n/errors';
import { reminderCheckText } from '@i18n/reminderCheck';
import type { ReminderDelivery } from '@store/appState';

interface CheckRowProps {
  name: keyof typeof reminderCheckText.checks;
  hasFailed: boolean;
  openSettings: () => Promise<void>;
}

function CheckRow({ name, hasFailed, openSettings }: CheckRowProps) {
  const runAction = useToastAction();
  const { title, passed, failed } = reminderCheckText.checks[name];
  return (
    <ListRow
      icon={hasFailed ? CircleAlert : CircleCheck}
      tone={hasFailed ? 'warning' : 'primary'}
      title={title}
      detail={hasFailed ? failed : passed}
      trailing={
        <Button
          label={reminderCheckText.open}
          spokenLabel={reminderCheckText.formatOpenLabel(title)}
          variant={hasFailed ? 'primary' : 'secondary'}
          isCompact
          onPress={() => {
            runAction(openSettings, errorText.systemSettingsFailed);
          }}
        />
      }
    />
  );
}

interface DeliveryChecksProps {
  delivery: ReminderDelivery;
}

export function DeliveryChecks({
  delivery: { permissionStatus, restrictions },
}: DeliveryChecksProps) {
  const { systemSettings } = useAppStore().services;
  const { soundId } = useSettings();
  return (
    <ListGroup title={reminderCheckText.phoneGroup}>
      <CheckRow
        name="permission"
        hasFailed={permissionStatus === 'denied'}
        openSettings={systemSettings.openNotificationSettings}
      />
      {restrictions && (
        <CheckRow
          name="channel"
          hasFailed={restrictions.isChannelBlocked}
          openSettings={() => systemSettings.openChannelSettings(soundId)}
        />
      )}
      {restrictions && (
        <CheckRow
          name="exactAlarms"
          hasFailed={restrictions.isExactAlarmDenied}
          openSettings={systemSettings.openExactAlarmSettings}
        />
      )}
      {restrictions && (
        <CheckRow
          name="battery"
          hasFailed={restrictions.isBatteryOptimized}
          openSettings={systemSettings.openBatterySettings}
        />
      )}
    </ListGroup>
  );
}
