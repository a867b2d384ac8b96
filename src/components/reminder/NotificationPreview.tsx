import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { AppText } from '@components/ui/AppText';
import { ListGroup } from '@components/ui/ListGroup';
import { ListRow } from '@components/ui/ListRow';
import type { TimeOfDay } from '@domain/time';
import { useTimeFormatter } from '@hooks/useTimeFormatter';
import { notificationTitles } from '@i18n/notifications';
import { settingsText } from '@i18n/settings';

interface NotificationPreviewProps {
  message: string;
  time: TimeOfDay;
}

export function NotificationPreview({ message, time }: NotificationPreviewProps) {
  const { formatTime } = useTimeFormatter();
  return (
    <ListGroup title={settingsText.lockScreenPreview}>
      <ListRow
        icon={CircleDashed}
        title={notificationTitles.first}
        detail={message}
        trailing={
          <AppText variant="caption" color="textTertiary">
            {formatTime(time)}
          </AppText>
        }
      />
    </ListGroup>
  );
}
