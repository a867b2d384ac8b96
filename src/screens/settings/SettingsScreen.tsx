import BookOpen from 'lucide-react-native/icons/book-open';
import Info from 'lucide-react-native/icons/info';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import { DeleteDataSheet } from '@components/data/DeleteDataSheet';
import { RouteRow } from '@components/navigation/RouteRow';
import { ListGroup } from '@components/ui/ListGroup';
import { SheetRow } from '@components/ui/SheetRow';
import { TabScreen } from '@components/ui/TabScreen';
import { APP_VERSION } from '@constants/app';
import { useAppStore, useSettings } from '@hooks/useAppStore';
import { aboutText } from '@i18n/about';
import { tabLabels } from '@i18n/common';
import { contactText } from '@i18n/contact';
import { dataText } from '@i18n/data';
import { guideText } from '@i18n/guide';
import { settingsText } from '@i18n/settings';
import { CycleGroup } from './components/CycleGroup';
import { DataGroup } from './components/DataGroup';
import { DisplayGroup } from './components/DisplayGroup';
import { ReminderGroup } from './components/ReminderGroup';

export function SettingsScreen() {
  const { store } = useAppStore();
  const { contactName, contactReply } = useSettings();
  const contactDetail =
    [contactName, contactReply].filter(Boolean).join(', ') || contactText.optionsDetail;
  return (
    <TabScreen title={tabLabels.Settings}>
      <CycleGroup />
      <ReminderGroup />
      <DisplayGroup />
      <DataGroup />
      <ListGroup title={settingsText.contactGroup}>
        <RouteRow
          routeName="ContactOptions"
          icon={User}
          title={contactText.optionsTitle}
          detail={contactDetail}
          detailLineCount={1}
        />
        <RouteRow
          routeName="Compose"
          icon={Mail}
          title={contactText.composeTitle}
          detail={contactText.composeDetail}
        />
      </ListGroup>
      <ListGroup title={settingsText.helpGroup}>
        <RouteRow
          routeName="Guide"
          icon={BookOpen}
          title={guideText.title}
          detail={guideText.rowDetail}
        />
        <RouteRow
          routeName="About"
          icon={Info}
          title={aboutText.title}
          detail={aboutText.formatVersion(APP_VERSION)}
        />
      </ListGroup>
      <ListGroup>
        <SheetRow
          icon={Trash}
          tone="danger"
          title={dataText.deleteTitle}
          detail={dataText.deleteDetail}
          renderSheet={(closeSheet) => (
            <DeleteDataSheet
              losses={dataText.formatContents(store.getState().data)}
              onClose={closeSheet}
            />
          )}
        />
      </ListGroup>
    </TabScreen>
  );
}
