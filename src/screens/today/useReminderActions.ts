import { useEffect, useEffectEvent } from 'react';
import { useToastPresenter } from '@components/ui/ToastHost';
import { useAppState, useAppStore, useLockState } from '@hooks/useAppStore';
import { useRootNavigation } from '@hooks/useRootNavigation';
import { useToastAction } from '@hooks/useToastAction';
import { recordText } from '@i18n/record';
import { isContentAccessible } from '@store/lockController';

/** Runs the queued notification actions once the app is unlocked. */
export function useReminderActions(completeEvent: (eventKey: string) => void): void {
  const { actions } = useAppStore();
  const navigation = useRootNavigation();
  const runAction = useToastAction();
  const showToast = useToastPresenter();
  const hasQueuedActions = useAppState(({ queuedActions }) => queuedActions.length > 0);
  const isUnlocked = useLockState(isContentAccessible);

  const runQueuedActions = useEffectEvent(() => {
    for (const { type, eventKey } of actions.takeQueuedActions()) {
      if (type === 'done') {
        navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
        completeEvent(eventKey);
      } else {
        runAction(async () => {
          if (await actions.snoozeEvent(eventKey)) {
            showToast({ message: recordText.snoozed });
          }
        });
      }
    }
  });

  useEffect(() => {
    if (hasQueuedActions && isUnlocked) {
      runQueuedActions();
    }
  }, [hasQueuedActions, isUnlocked]);
}
