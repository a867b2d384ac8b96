import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '@components/ui/Button';
import { EmptyState } from '@components/ui/EmptyState';
import { FullScreen } from '@components/ui/FullScreen';
import { commonText } from '@i18n/common';
import { errorText } from '@i18n/errors';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <FullScreen isCentered>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        isAlert
        title={errorText.crashTitle}
        message={errorText.crashMessage}
      >
        <Button
          label={commonText.retry}
          onPress={() => {
            resetErrorBoundary();
          }}
        />
      </EmptyState>
    </FullScreen>
  );
}
