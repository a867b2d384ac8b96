import { TabActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useSheetHost } from '@components/ui/SheetHost';
import { useToastPresenter } from '@components/ui/ToastHost';
import { useAppState, useAppStore, useLockState } from '@hooks/useAppStore';
import { useRootNavigation } from '@hooks/useRootNavigation';
import { useTimeFormatter } from '@hooks/useTimeFormatter';
import { useToastAction } from '@hooks/useToastAction';
import { recordText } from '@i18n/record';
import { isContentAccessible } from '@store/lockController';

/** Runs the queued notification actions once the app is unlocked. */
export function useReminderActions(completeEvent: (eventKey: string) => void): void {
  const { actions } = useAppStore();
  const navigation = useRootNavigation();
  const runAction = useToastAction();
  const { closeSheets } = useSheetHost();
  const { formatInstant } = useTimeFormatter();
  const showToast = useToastPresenter();
  const hasQueuedActions = useAppState(({ queuedActions }) => queuedActions.length > 0);
  const isUnlocked = useLockState(isContentAccessible);

  const runQueuedActions = useEffectEvent(() => {
    // An open sheet would cover the result.
    closeSheets();
    for (const { type, eventKey } of actions.takeQueuedActions()) {
      if (type === 'done') {
        // An open form stays above the tabs, with its unsaved input.
        navigation.dispatch(TabActions.jumpTo('Today'));
        completeEvent(eventKey);
      } else {
        runAction(async () => {
          const fireAt = await actions.snoozeEvent(eventKey);
          if (fireAt !== null) {
            showToast({ message: recordText.formatSnoozed(formatInstant(fireAt)) });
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
