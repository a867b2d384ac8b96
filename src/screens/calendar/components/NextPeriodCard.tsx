import Droplet from 'lucide-react-native/icons/droplet';
import { View } from 'react-native';
import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import { IconTile } from '@components/ui/IconTile';
import type { DateRange } from '@domain/calendar';
import type { LocalDate } from '@domain/dates';
import { calendarText } from '@i18n/calendar';
import { formatRelativeDate } from '@i18n/format';
import { layout } from '@theme/layout';

interface NextPeriodCardProps {
  period: DateRange;
  today: LocalDate;
  onPress: () => void;
}

export function NextPeriodCard({ period, today, onPress }: NextPeriodCardProps) {
  const hasBegun = period.firstDate <= today;
  const dates = calendarText.formatPeriodDates(period);
  return (
    <Card onPress={onPress} style={layout.row}>
      <IconTile icon={Droplet} tone="flow" size={44} />
      <View style={layout.fill}>
        <AppText variant="heading">
          {hasBegun ? calendarText.currentPeriod : calendarText.nextPeriod}
        </AppText>
        <AppText color="textSecondary">
          {hasBegun ? dates : `${dates} · ${formatRelativeDate(period.firstDate, today)}`}
        </AppText>
      </View>
    </Card>
  );
}
