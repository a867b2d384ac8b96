import { BulletList } from '@components/ui/BulletList';
import { Callout } from '@components/ui/Callout';
import { Card } from '@components/ui/Card';
import { Footnote } from '@components/ui/Footnote';
import { StackScreen } from '@components/ui/StackScreen';
import { guideText, guideTopics } from '@i18n/guide';
import type { RouteProps } from '@navigation/routes';

export function GuideTopicScreen({ route }: RouteProps<'GuideTopic'>) {
  const { title, sections } = guideTopics[route.params.topicId];
  return (
    <StackScreen title={title}>
      {sections.map((section) => (
        <Card key={section.title} title={section.title}>
          <BulletList items={section.points} />
        </Card>
      ))}
      <Callout tone="info" message={guideText.precedence} />
      <Footnote text={guideText.sources} />
    </StackScreen>
  );
}
