import { useState } from 'react';
import { PinPad } from '@components/lock/PinPad';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { lockText } from '@i18n/lock';

interface PinCreationProps {
  errorMessage: string | null;
  onCreated: (pin: string) => void;
}

/** Asks for a new PIN twice. */
export function PinCreation({ errorMessage, onCreated }: PinCreationProps) {
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  const title = firstPin === null ? lockText.choosePin : lockText.repeatPin;
  useAnnouncement(title);

  function handlePin(pin: string) {
    setFirstPin(firstPin === null ? pin : null);
    setHasMismatch(firstPin !== null && pin !== firstPin);
    if (pin === firstPin) {
      onCreated(pin);
    }
  }

  return (
    <PinPad
      title={title}
      errorMessage={hasMismatch ? lockText.mismatch : errorMessage}
      onComplete={handlePin}
    />
  );
}
