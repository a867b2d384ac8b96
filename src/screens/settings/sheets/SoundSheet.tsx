import { useEffect, useState } from 'react';
import { ConfirmationSheet } from '@components/ui/ConfirmationSheet';
import { RadioGroup } from '@components/ui/RadioGroup';
import { SOUND_IDS, type SoundId } from '@constants/sounds';
import { useAppStore, useSettings } from '@hooks/useAppStore';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { commonText } from '@i18n/common';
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
  const { run, errorMessage } = useAsyncAction();
  const [playbackError, setPlaybackError] = useState<string | null>(null);
  useEffect(() => soundPlayer.stopSound, [soundPlayer]);

  function chooseSound(chosenId: SoundId) {
    run(() => actions.updateSettings({ soundId: chosenId }));
    setPlaybackError(null);
    soundPlayer.playSound(chosenId).catch((error: unknown) => {
      logger.logError('playSound', error);
      setPlaybackError(settingsText.soundFailed);
    });
  }

  return (
    <ConfirmationSheet
      title={settingsText.sound}
      message={settingsText.soundMessage}
      confirmLabel={commonText.done}
      errorMessage={errorMessage ?? playbackError}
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
