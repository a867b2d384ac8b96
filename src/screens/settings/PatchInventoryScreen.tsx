import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { FormScreen } from '@components/form/FormScreen';
import { TextField } from '@components/form/TextField';
import { AppText } from '@components/ui/AppText';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { EmptyState } from '@components/ui/EmptyState';
import { MAX_PATCH_INVENTORY_COUNT } from '@domain/limits';
import { getInventoryForecast } from '@domain/patchInventory';
import { useAppStore, useCurrentDate, useHistory } from '@hooks/useAppStore';
import { useToastAction } from '@hooks/useToastAction';
import { inventoryText } from '@i18n/inventory';

const MAX_INPUT_LENGTH = 6;

export function PatchInventoryScreen() {
  const { actions } = useAppStore();
  const today = useCurrentDate();
  const forecast = getInventoryForecast(useHistory(), today);
  const runAction = useToastAction();
  /** Null while the field shows the stored count. */
  const [editedText, setEditedText] = useState<string | null>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const text = editedText ?? String(forecast?.patchInventoryCount ?? '');
  const isValid = /^\d+$/.test(text.trim()) && Number(text) <= MAX_PATCH_INVENTORY_COUNT;

  function changeInventory(change: () => Promise<void>) {
    runAction(async () => {
      await change();
      setEditedText(null);
      setWasSubmitted(false);
    });
  }

  return (
    <FormScreen
      title={inventoryText.title}
      hasUnsavedEdits={editedText !== null}
      validate={() => {
        setWasSubmitted(true);
        return isValid || (forecast !== null && editedText === null);
      }}
      onSave={() =>
        editedText === null ? Promise.resolve() : actions.setPatchInventoryCount(Number(text))
      }
    >
      {forecast ? (
        <EmptyState
          icon={Package}
          tone={forecast.refillDate <= today ? 'warning' : 'primary'}
          title={inventoryText.formatCountLeft(forecast.patchInventoryCount)}
          message={inventoryText.formatForecast(forecast, today)}
        >
          <Button
            label={inventoryText.addFullBox}
            icon={Plus}
            variant="secondary"
            isCompact
            onPress={() => {
              changeInventory(actions.addPatchBox);
            }}
          />
        </EmptyState>
      ) : (
        <EmptyState icon={Package} message={inventoryText.introduction} />
      )}
      <Card>
        <TextField
          label={inventoryText.fieldLabel}
          value={text}
          maxLength={MAX_INPUT_LENGTH}
          inputMode="numeric"
          errorMessage={wasSubmitted && !isValid ? inventoryText.invalidCount : null}
          onChangeText={setEditedText}
        />
        <AppText variant="caption" color="textSecondary">
          {inventoryText.fieldHint}
        </AppText>
      </Card>
      {forecast && (
        <Button
          label={inventoryText.stopCounting}
          variant="text"
          onPress={() => {
            changeInventory(() => actions.setPatchInventoryCount(null));
          }}
        />
      )}
    </FormScreen>
  );
}
