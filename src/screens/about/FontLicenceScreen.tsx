import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import { StackScreen } from '@components/ui/StackScreen';
import { aboutText } from '@i18n/about';
import { fontLicenceParagraphs } from '@i18n/fontLicence';

export function FontLicenceScreen() {
  return (
    <StackScreen title={aboutText.fontLicence}>
      <Card>
        {fontLicenceParagraphs.map((paragraph) => (
          <AppText key={paragraph} variant="caption" color="textSecondary">
            {paragraph}
          </AppText>
        ))}
      </Card>
    </StackScreen>
  );
}
