import type { LucideIcon } from 'lucide-react-native';
import { ErrorMessage } from '@components/ui/ErrorMessage';
import { RadioGroup } from '@components/ui/RadioGroup';
import { Sheet } from '@components/ui/Sheet';
import { SheetRow } from '@components/ui/SheetRow';
import { useAppStore, useSettings } from '@hooks/useAppStore';
import { useAsyncAction } from '@hooks/useAsyncAction';
import type { IndependentSettings } from '@store/settingsActions';

type ChoiceName = 'leadMinutes' | 'themePreference' | 'timeFormat' | 'firstWeekday';

interface ChoiceProps<Name extends ChoiceName> {
  settingName: Name;
  title: string;
  values: readonly IndependentSettings[Name][];
  valueLabels: Record<IndependentSettings[Name], string>;
}

function ChoiceSheet<Name extends ChoiceName>({
  settingName,
  title,
  values,
  valueLabels,
  onClose,
}: ChoiceProps<Name> & { onClose: () => void }) {
  const { actions } = useAppStore();
  const settings: IndependentSettings = useSettings();
  const { run, errorMessage } = useAsyncAction();
  return (
    <Sheet title={title} onClose={onClose}>
      <RadioGroup
        label={title}
        options={values.map((value) => ({ value, label: valueLabels[value] }))}
        value={settings[settingName]}
        onChange={(value) => {
          run(async () => {
            await actions.updateSettings({ [settingName]: value });
            onClose();
          });
        }}
      />
      <ErrorMessage message={errorMessage} />
    </Sheet>
  );
}

/** A setting with a few fixed values. Choosing one saves it. */
export function ChoiceRow<Name extends ChoiceName>({
  icon,
  ...choiceProps
}: ChoiceProps<Name> & { icon: LucideIcon }) {
  const settings: IndependentSettings = useSettings();
  const { title, settingName, valueLabels } = choiceProps;
  return (
    <SheetRow
      icon={icon}
      title={title}
      detail={valueLabels[settings[settingName]]}
      renderSheet={(closeSheet) => <ChoiceSheet {...choiceProps} onClose={closeSheet} />}
    />
  );
}
