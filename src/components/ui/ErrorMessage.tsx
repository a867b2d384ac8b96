import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useAnnouncement } from '@hooks/useAnnouncement';

import { Callout } from './Callout';

interface ErrorMessageProps {
  /** Nothing is rendered for null. */
  message: string | null;
}

export function ErrorMessage({ message }: ErrorMessageProps) {
  useAnnouncement(message, null);
  return message === null ? null : (
    <Callout role="alert" tone="danger" icon={CircleAlert} message={message} />
  );
}
