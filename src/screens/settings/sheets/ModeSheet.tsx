import { useState } from 'react';
import { ModeOptions } from '@components/cycle/ModeOptions';
import { Button } from '@components/ui/Button';
import { ConfirmationSheet } from '@components/ui/ConfirmationSheet';
import type { LocalDate } from '@domain/dates';
import { getNextMode } from '@domain/schedule';
import type { CycleMode } from '@domain/schemas';
import { useAppStore, useInitialData } from '@hooks/useAppStore';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { commonText } from '@i18n/common';
import { settingsText } from '@i18n/settings';

interface ModeSheetProps {
  nextStartDate: LocalDate;
  onClose: () => void;
}

export function ModeSheet({ nextStartDate, onClose }: ModeSheetProps) {
  const { actions } = useAppStore();
  const { settings } = useInitialData();
  const { run, errorMessage } = useAsyncAction();
  const [mode, setMode] = useState(getNextMode(settings));

  function saveMode(nextMode: CycleMode) {
    run(async () => {
      if (nextMode !== getNextMode(settings)) {
        await actions.setNextMode(nextMode);
      }
      onClose();
    });
  }

  return (
    <ConfirmationSheet
      title={settingsText.cycleMode}
      message={settingsText.formatModeMessage(nextStartDate)}
      outcome={
        settings.pendingModeChange && (
          <Button
            label={settingsText.cancelModeChange}
            variant="text"
            onPress={() => {
              saveMode(settings.mode);
            }}
          />
        )
      }
      confirmLabel={commonText.save}
      errorMessage={errorMessage}
      onConfirm={() => {
        saveMode(mode);
      }}
      onClose={onClose}
    >
      <ModeOptions value={mode} onChange={setMode} />
    </ConfirmationSheet>
  );
}
