import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState } from 'react';
import { ExportRow } from '@components/data/ExportRow';
import { PinVerification } from '@components/lock/PinVerification';
import { Button } from '@components/ui/Button';
import { Callout } from '@components/ui/Callout';
import { EmptyState } from '@components/ui/EmptyState';
import { ErrorMessage } from '@components/ui/ErrorMessage';
import { ListGroup } from '@components/ui/ListGroup';
import { ListRow } from '@components/ui/ListRow';
import { StackScreen } from '@components/ui/StackScreen';
import { useToastPresenter } from '@components/ui/ToastHost';
import { useAppStore, useLockState } from '@hooks/useAppStore';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { lockText } from '@i18n/lock';
import type { RouteProps } from '@navigation/routes';
import { PinCreation } from './PinCreation';

type Step = 'overview' | 'create' | 'verifyToChange' | 'verifyToDisable';

export function LockSettingsScreen({ navigation }: RouteProps<'LockSettings'>) {
  const { lock } = useAppStore();
  const isOn = useLockState(({ status }) => status !== 'off');
  const showToast = useToastPresenter();
  const { run, errorMessage } = useAsyncAction();
  const [step, setStep] = useState<Step>('overview');
  const createStepHandler = (nextStep: Step) => () => {
    setStep(nextStep);
  };

  function saveChange(change: () => Promise<void>, message: string) {
    run(async () => {
      await change();
      navigation.goBack();
      showToast({ message });
    }, lockText.saveFailed);
  }

  if (step !== 'overview') {
    return (
      <StackScreen title={lockText.title} isCentered>
        {step === 'create' && (
          <PinCreation
            errorMessage={errorMessage}
            onCreated={(pin) => {
              saveChange(() => lock.setPin(pin), isOn ? lockText.changed : lockText.enabled);
            }}
          />
        )}
        {step === 'verifyToChange' && (
          <PinVerification
            title={lockText.enterCurrentPin}
            onVerified={createStepHandler('create')}
          />
        )}
        {step === 'verifyToDisable' && (
          <>
            <PinVerification
              title={lockText.enterCurrentPin}
              onVerified={() => {
                saveChange(lock.disableLock, lockText.disabled);
              }}
            />
            <ErrorMessage message={errorMessage} />
          </>
        )}
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title={lockText.title}
      footer={
        isOn ? undefined : <Button label={lockText.setUp} onPress={createStepHandler('create')} />
      }
    >
      <EmptyState icon={Lock} message={lockText.introduction} />
      <Callout tone="warning" message={lockText.noRecovery} />
      <ListGroup>
        <ExportRow />
        {isOn && (
          <ListRow
            icon={KeyRound}
            title={lockText.changePin}
            onPress={createStepHandler('verifyToChange')}
          />
        )}
        {isOn && (
          <ListRow
            icon={LockOpen}
            tone="danger"
            title={lockText.switchOff}
            onPress={createStepHandler('verifyToDisable')}
          />
        )}
      </ListGroup>
    </StackScreen>
  );
}
