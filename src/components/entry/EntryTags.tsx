import { View } from 'react-native';
import { AppText } from '@components/ui/AppText';
import { Tag } from '@components/ui/Tag';
import type { DayEntry } from '@domain/schemas';
import { dayEntryText } from '@i18n/dayEntry';
import { flowLabel, wellbeingLabel } from '@i18n/labels';
import { layout } from '@theme/layout';
import { FlowDrop } from './FlowDrop';
import { WellbeingFace } from './WellbeingFace';

interface EntryTagsProps {
  entry: DayEntry;
}

/** The wellbeing and flow of an entry as tags, above the start of its note. */
export function EntryTags({ entry: { wellbeing, flow, note } }: EntryTagsProps) {
  return (
    <View style={layout.tightStack}>
      {(wellbeing ?? flow) !== null && (
        <View style={layout.wrappingRow}>
          {wellbeing && (
            <Tag
              isRounded
              label={wellbeingLabel[wellbeing]}
              leading={<WellbeingFace level={wellbeing} size={18} />}
            />
          )}
          {flow && (
            <Tag
              isRounded
              label={flow === 'none' ? dayEntryText.noFlow : flowLabel[flow]}
              leading={<FlowDrop level={flow} size={18} />}
            />
          )}
        </View>
      )}
      {note.trim() !== '' && (
        <AppText color="textSecondary" numberOfLines={3}>
          {note.trim()}
        </AppText>
      )}
    </View>
  );
}
