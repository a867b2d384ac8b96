import { AppText } from '@components/ui/AppText';
import { BulletList } from '@components/ui/BulletList';
import { Card } from '@components/ui/Card';
import { isProtectionLapse, type ProtectionStatus } from '@domain/protectionStatus';
import { statusText } from '@i18n/status';

interface AdviceCardProps {
  status: ProtectionStatus;
}

export function AdviceCard({ status }: AdviceCardProps) {
  if (isProtectionLapse(status)) {
    return (
      <Card title={statusText.stepsTitle}>
        <BulletList items={statusText.lapseSteps} isNumbered />
      </Card>
    );
  }
  return status.level === 'reduced' && status.isAfterLapse ? (
    <Card title={statusText.stepsTitle}>
      <AppText>{statusText.emergencyAdvice}</AppText>
    </Card>
  ) : null;
}
