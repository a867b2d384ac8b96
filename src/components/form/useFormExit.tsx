import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { ConfirmationSheet } from '@components/ui/ConfirmationSheet';
import { commonText } from '@i18n/common';

interface FormExit {
  /** Render this in the form. It asks before unsaved edits are discarded. */
  discardSheet: ReactNode;
  /** Returns to the previous screen without asking. */
  exitForm: () => void;
}

export function useFormExit(hasUnsavedEdits: boolean): FormExit {
  const navigation = useNavigation();
  const isExitAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedEdits, ({ data: { action } }) => {
    if (isExitAllowed.current) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  return {
    exitForm() {
      isExitAllowed.current = true;
      navigation.goBack();
    },
    discardSheet: blockedAction && (
      <ConfirmationSheet
        title={commonText.discardTitle}
        message={commonText.discardMessage}
        confirmLabel={commonText.discard}
        cancelLabel={commonText.keepEditing}
        isDestructive
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onClose={() => {
          setBlockedAction(null);
        }}
      />
    ),
  };
}
