import Lock from 'lucide-react-native/icons/lock';
import { useEffect } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { DeleteDataSheet } from '@components/data/DeleteDataSheet';
import { PinVerification } from '@components/lock/PinVerification';
import { Button } from '@components/ui/Button';
import { EmptyState } from '@components/ui/EmptyState';
import { FullScreen } from '@components/ui/FullScreen';
import { RingEmblem } from '@components/ui/RingEmblem';
import { SheetTrigger } from '@components/ui/SheetTrigger';
import { useAppStore, useLockState } from '@hooks/useAppStore';
import { useBackButton } from '@hooks/useBackButton';
import { commonText } from '@i18n/common';
import { lockText } from '@i18n/lock';
import { layout } from '@theme/layout';

export function LockScreen() {
  const { actions, lock, store } = useAppStore();
  const isUnavailable = useLockState(({ status }) => status === 'unavailable');
  // Without this, the back button would act on the hidden screens and sheets.
  useBackButton(true, () => {
    BackHandler.exitApp();
  });
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  function retryLoading() {
    void lock.load();
    if (store.getState().loadStatus === 'unreadable') {
      void actions.loadData();
    }
  }

  return (
    <FullScreen
      isCentered
      footer={
        <SheetTrigger
          renderTrigger={(openSheet) => (
            <Button label={lockText.forgotPin} variant="text" onPress={openSheet} />
          )}
          renderSheet={(closeSheet) => (
            <DeleteDataSheet
              title={lockText.forgotTitle}
              message={lockText.forgotMessage}
              onClose={closeSheet}
            />
          )}
        />
      }
    >
      {isUnavailable ? (
        <EmptyState
          icon={Lock}
          tone="warning"
          isAlert
          title={lockText.unavailableTitle}
          message={lockText.unavailableMessage}
        >
          <Button label={commonText.retry} onPress={retryLoading} />
        </EmptyState>
      ) : (
        <>
          <View style={layout.centered}>
            <RingEmblem icon={Lock} size={72} />
          </View>
          <PinVerification title={lockText.enterPin} />
        </>
      )}
    </FullScreen>
  );
}
