import { useEffect, useState } from 'react';
import { ConfirmationSheet } from '@components/ui/ConfirmationSheet';
import { RadioGroup } from '@components/ui/RadioGroup';
import { SOUND_IDS, type SoundId } from '@constants/sounds';
import { useAppStore, useSettings } from '@hooks/useAppStore';
import { commonText } from '@i18n/common';
import { errorText } from '@i18n/errors';
import { settingsText } from '@i18n/settings';
import { soundLabels } from '@i18n/sounds';

const options = SOUND_IDS.map((value) => ({ value, label: soundLabels[value] }));

interface SoundSheetProps {
  onClose: () => void;
}

export function SoundSheet({ onClose }: SoundSheetProps) {
  const { actions, services } = useAppStore();
  const { logger, soundPlayer } = services;
  const { soundId } = useSettings();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  useEffect(() => soundPlayer.stopSound, [soundPlayer]);

  const createErrorHandler = (message: string) => (error: unknown) => {
    logger.logError('chooseSound', error);
    setErrorMessage(message);
  };

  // Unlike a form, this accepts a tap while the previous one is being saved, so the last tap wins.
  function chooseSound(chosenId: SoundId) {
    setErrorMessage(null);
    soundPlayer.playSound(chosenId).catch(createErrorHandler(settingsText.soundFailed));
    actions.updateSettings({ soundId: chosenId }).catch(createErrorHandler(errorText.saveFailed));
  }

  return (
    <ConfirmationSheet
      title={settingsText.sound}
      message={settingsText.soundMessage}
      confirmLabel={commonText.done}
      errorMessage={errorMessage}
      onConfirm={onClose}
      onClose={onClose}
    >
      <RadioGroup
        label={settingsText.sound}
        options={options}
        value={soundId}
        onChange={chooseSound}
      />
    </ConfirmationSheet>
  );
}
