import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import { StackScreen } from '@components/ui/StackScreen';
import { aboutText, privacySections } from '@i18n/about';

export function PrivacyScreen() {
  return (
    <StackScreen title={aboutText.privacy}>
      {privacySections.map(({ title, body }) => (
        <Card key={title} title={title}>
          <AppText color="textSecondary">{body}</AppText>
        </Card>
      ))}
    </StackScreen>
  );
}
