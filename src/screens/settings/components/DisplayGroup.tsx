import CalendarRange from 'lucide-react-native/icons/calendar-range';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Watch from 'lucide-react-native/icons/watch';
import { ListGroup } from '@components/ui/ListGroup';
import { FIRST_WEEKDAYS, THEME_PREFERENCES, TIME_FORMATS } from '@domain/schemas';
import { settingsText, themeLabel, timeFormatLabel, weekdayLabel } from '@i18n/settings';
import { ChoiceRow } from './ChoiceRow';

export function DisplayGroup() {
  return (
    <ListGroup title={settingsText.displayGroup}>
      <ChoiceRow
        settingName="themePreference"
        icon={SunMoon}
        title={settingsText.theme}
        values={THEME_PREFERENCES}
        valueLabels={themeLabel}
      />
      <ChoiceRow
        settingName="timeFormat"
        icon={Watch}
        title={settingsText.timeFormat}
        values={TIME_FORMATS}
        valueLabels={timeFormatLabel}
      />
      <ChoiceRow
        settingName="firstWeekday"
        icon={CalendarRange}
        title={settingsText.firstWeekday}
        values={FIRST_WEEKDAYS}
        valueLabels={weekdayLabel}
      />
    </ListGroup>
  );
}
