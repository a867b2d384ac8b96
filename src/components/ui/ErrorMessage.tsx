import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Callout } from './Callout';

interface ErrorMessageProps {
  /** Nothing is rendered for null. */
  message: string | null;
}

export function ErrorMessage({ message }: ErrorMessageProps) {
  useEffect(() => {
    if (message !== null) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
  return message === null ? null : (
    <Callout role="alert" tone="danger" icon={CircleAlert} message={message} />
  );
}
