import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlowDrop } from '@components/entry/FlowDrop';
import { WellbeingFace } from '@components/entry/WellbeingFace';
import { TextField } from '@components/form/TextField';
import { useFormExit } from '@components/form/useFormExit';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { ErrorMessage } from '@components/ui/ErrorMessage';
import { FullScreen } from '@components/ui/FullScreen';
import { IconButton } from '@components/ui/IconButton';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { useToastPresenter } from '@components/ui/ToastHost';
import { findCyclePosition } from '@domain/cycles';
import {
  EMPTY_DAY_ENTRY_VALUES,
  findDayEntry,
  isEmptyEntry,
  type DayEntryValues,
} from '@domain/dayEntries';
import { MAX_NOTE_LENGTH } from '@domain/limits';
import { FLOW_LEVELS, WELLBEING_LEVELS } from '@domain/schemas';
import { useAppStore, useInitialData } from '@hooks/useAppStore';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useToastAction } from '@hooks/useToastAction';
import { commonText } from '@i18n/common';
import { dayEntryText } from '@i18n/dayEntry';
import { formatDate } from '@i18n/format';
import { flowLabel, wellbeingLabel } from '@i18n/labels';
import { todayText } from '@i18n/today';
import type { RouteProps } from '@navigation/routes';
import { layout } from '@theme/layout';
import { LevelPicker } from './components/LevelPicker';

export function DayEntryScreen({ navigation, route }: RouteProps<'DayEntry'>) {
  const { date } = route.params;
  const { actions } = useAppStore();
  const { cycles, dayEntries } = useInitialData();
  const showToast = useToastPresenter();
  const runAction = useToastAction();
  const { run, errorMessage } = useAsyncAction();
  const savedValues = findDayEntry(dayEntries, date) ?? EMPTY_DAY_ENTRY_VALUES;
  const [values, setValues] = useState<DayEntryValues>(savedValues);
  const { discardSheet, exitForm } = useFormExit(
    values.wellbeing !== savedValues.wellbeing ||
      values.flow !== savedValues.flow ||
      values.note !== savedValues.note,
  );
  const position = findCyclePosition(cycles, date);

  function saveValues(nextValues: DayEntryValues) {
    const restoreEntry = () => {
      runAction(() => actions.saveDayEntry(date, isEmptyEntry(values) ? savedValues : values));
    };
    run(async () => {
      await actions.saveDayEntry(date, nextValues);
      exitForm();
      if (!isEmptyEntry(nextValues)) {
        showToast({ message: dayEntryText.saved });
      } else if (!isEmptyEntry(savedValues) || !isEmptyEntry(values)) {
        showToast({ message: dayEntryText.cleared, onUndo: restoreEntry });
      }
    });
  }

  return (
    <FullScreen
      header={
        <ScreenHeader
          title={formatDate(date, 'long')}
          subtitle={position ? todayText.formatPosition(position) : dayEntryText.beforeFirstCycle}
          isCompact
          trailing={
            <IconButton
              icon={X}
              label={commonText.close}
              onPress={() => {
                navigation.goBack();
              }}
            />
          }
        />
      }
      footer={
        <>
          <ErrorMessage message={errorMessage} />
          <View style={layout.tightRow}>
            <Button
              label={dayEntryText.clear}
              variant="secondary"
              onPress={() => {
                saveValues(EMPTY_DAY_ENTRY_VALUES);
              }}
              style={styles.clearButton}
            />
            <Button
              label={commonText.save}
              onPress={() => {
                saveValues(values);
              }}
              style={layout.fill}
            />
          </View>
        </>
      }
    >
      <LevelPicker
        title={dayEntryText.wellbeing}
        levels={WELLBEING_LEVELS}
        levelLabels={wellbeingLabel}
        tone="primary"
        shape="circle"
        value={values.wellbeing}
        renderIcon={(level, isSelected) => (
          <WellbeingFace level={level} size={32} color={isSelected ? 'primary' : 'textSecondary'} />
        )}
        onChange={(wellbeing) => {
          setValues({ ...values, wellbeing });
        }}
      />
      <LevelPicker
        title={dayEntryText.flow}
        levels={FLOW_LEVELS}
        levelLabels={flowLabel}
        tone="flow"
        shape="tile"
        value={values.flow}
        renderIcon={(level) => <FlowDrop level={level} size={30} />}
        onChange={(flow) => {
          setValues({ ...values, flow });
        }}
      />
      <Card>
        <TextField
          label={dayEntryText.note}
          placeholder={dayEntryText.notePlaceholder}
          value={values.note}
          maxLength={MAX_NOTE_LENGTH}
          lineCount={4}
          onChangeText={(note) => {
            setValues({ ...values, note });
          }}
        />
      </Card>
      {discardSheet}
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  clearButton: { minWidth: 104 },
});
