import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';
import { DEFAULT_RANGE, RangeControl } from '@components/cycle/RangeControl';
import { ConfirmationSheet } from '@components/ui/ConfirmationSheet';
import { ListGroup } from '@components/ui/ListGroup';
import { SwitchRow } from '@components/ui/SwitchRow';
import { useAppStore } from '@hooks/useAppStore';
import { dataText } from '@i18n/data';
import { useFileExport } from './useFileExport';

interface SpreadsheetSheetProps {
  onClose: () => void;
}

export function SpreadsheetSheet({ onClose }: SpreadsheetSheetProps) {
  const { actions } = useAppStore();
  const [range, setRange] = useState(DEFAULT_RANGE);
  const [includesNotes, setIncludesNotes] = useState(false);
  const { startExport, errorMessage } = useFileExport(
    () => actions.exportSpreadsheet({ range, includesNotes }),
    onClose,
  );
  return (
    <ConfirmationSheet
      title={dataText.spreadsheetTitle}
      message={dataText.spreadsheetMessage}
      confirmLabel={dataText.export}
      errorMessage={errorMessage}
      onConfirm={startExport}
      onClose={onClose}
    >
      <RangeControl value={range} onChange={setRange} />
      <ListGroup>
        <SwitchRow
          icon={NotebookPen}
          title={dataText.includeNotes}
          isOn={includesNotes}
          onChange={setIncludesNotes}
        />
      </ListGroup>
    </ConfirmationSheet>
  );
}
