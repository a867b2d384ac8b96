import type { LucideIcon } from 'lucide-react-native';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import Hand from 'lucide-react-native/icons/hand';
import Pill from 'lucide-react-native/icons/pill';
import Siren from 'lucide-react-native/icons/siren';
import TestTube from 'lucide-react-native/icons/test-tube';
import { View } from 'react-native';
import { eventIcons } from '@components/cycle/eventIcons';
import { AppText } from '@components/ui/AppText';
import { BulletList } from '@components/ui/BulletList';
import { Callout } from '@components/ui/Callout';
import { Card } from '@components/ui/Card';
import { Footnote } from '@components/ui/Footnote';
import { IconTile } from '@components/ui/IconTile';
import { ListGroup } from '@components/ui/ListGroup';
import { ListRow } from '@components/ui/ListRow';
import { StackScreen } from '@components/ui/StackScreen';
import { GUIDE_TOPIC_IDS, guideText, guideTopics, type GuideTopicId } from '@i18n/guide';
import type { RouteProps } from '@navigation/routes';
import { layout } from '@theme/layout';

const topicIcons: Record<GuideTopicId, LucideIcon> = {
  lateChange: Clock,
  lateFirstPatch: CalendarX,
  detachment: eventIcons.detach,
  application: Hand,
  changeDay: CalendarSync,
  pregnancyTest: TestTube,
  limitations: Pill,
};

export function GuideScreen({ navigation }: RouteProps<'Guide'>) {
  return (
    <StackScreen title={guideText.title}>
      <Callout tone="info" message={guideText.precedence} />
      <ListGroup>
        {GUIDE_TOPIC_IDS.map((topicId) => (
          <ListRow
            key={topicId}
            icon={topicIcons[topicId]}
            title={guideTopics[topicId].title}
            detail={guideTopics[topicId].summary}
            onPress={() => {
              navigation.navigate('GuideTopic', { topicId });
            }}
          />
        ))}
      </ListGroup>
      <Card>
        <View style={layout.row}>
          <IconTile icon={Siren} tone="danger" />
          <AppText role="heading" variant="heading" color="danger" style={layout.fill}>
            {guideText.urgentTitle}
          </AppText>
        </View>
        <AppText>{guideText.urgentMessage}</AppText>
        <BulletList items={guideText.urgentSymptoms} />
      </Card>
      <Footnote text={guideText.sources} />
    </StackScreen>
  );
}
