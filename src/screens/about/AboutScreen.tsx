import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Type from 'lucide-react-native/icons/type';
import { Callout } from '@components/ui/Callout';
import { EmptyState } from '@components/ui/EmptyState';
import { ListGroup } from '@components/ui/ListGroup';
import { RouteRow } from '@components/navigation/RouteRow';
import { StackScreen } from '@components/ui/StackScreen';
import { APP_VERSION } from '@constants/app';
import { aboutText } from '@i18n/about';
import { commonText } from '@i18n/common';

export function AboutScreen() {
  return (
    <StackScreen title={aboutText.title}>
      <EmptyState
        icon={CalendarCheck}
        title={commonText.appName}
        message={`${aboutText.tagline}\n${aboutText.formatVersion(APP_VERSION)}`}
      />
      <Callout message={commonText.disclaimer} />
      <ListGroup>
        <RouteRow
          routeName="Privacy"
          icon={EyeOff}
          title={aboutText.privacy}
          detail={aboutText.privacyDetail}
        />
        <RouteRow
          routeName="FontLicence"
          icon={Type}
          title={aboutText.fontLicence}
          detail={aboutText.fontLicenceDetail}
        />
      </ListGroup>
    </StackScreen>
  );
}
