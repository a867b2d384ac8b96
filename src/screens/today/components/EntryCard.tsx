import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import Smile from 'lucide-react-native/icons/smile';
import { View } from 'react-native';
import { EntryTags } from '@components/entry/EntryTags';
import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import { Glyph } from '@components/ui/Glyph';
import { IconTile } from '@components/ui/IconTile';
import type { CalendarDay } from '@domain/calendar';
import type { LocalDate } from '@domain/dates';
import { todayText } from '@i18n/today';
import { layout } from '@theme/layout';

interface EntryCardProps {
  day: CalendarDay;
  today: LocalDate;
  onPress: () => void;
}

export function EntryCard({ day: { date, entry }, today, onPress }: EntryCardProps) {
  if (entry) {
    return (
      <Card onPress={onPress}>
        <View style={layout.row}>
          <AppText variant="heading" style={layout.fill}>
            {date === today ? todayText.entryTitleToday : todayText.entryTitlePast}
          </AppText>
          <Glyph icon={ChevronRight} size={20} />
        </View>
        <EntryTags entry={entry} />
      </Card>
    );
  }
  const isFuture = date > today;
  const prompt = date === today ? todayText.entryPromptToday : todayText.entryPromptPast;
  return (
    <Card onPress={onPress} style={layout.row}>
      <IconTile icon={isFuture ? CalendarClock : Smile} size={44} />
      <View style={layout.fill}>
        <AppText variant="heading">{isFuture ? todayText.futureDay : prompt}</AppText>
        <AppText variant="caption" color="textSecondary">
          {isFuture ? todayText.futureDayDetail : todayText.entryPromptDetail}
        </AppText>
      </View>
      <Glyph icon={isFuture ? ChevronRight : Plus} color="primary" />
    </Card>
  );
}
