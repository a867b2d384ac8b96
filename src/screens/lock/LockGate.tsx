import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SheetHost } from '@components/ui/SheetHost';
import { ToastHost } from '@components/ui/ToastHost';
import { useLockState } from '@hooks/useAppStore';
import { useTheme } from '@hooks/useTheme';
import { isContentAccessible } from '@store/lockController';
import { layout } from '@theme/layout';
import { LockScreen } from './LockScreen';

interface LockGateProps {
  children: ReactNode;
}

/** Mounts `children` at the first unlock. A later lock hides them, which keeps unsaved input. */
export function LockGate({ children }: LockGateProps) {
  const { colors } = useTheme();
  const status = useLockState((state) => state.status);
  // Covering in the background too keeps the content from showing for a frame before a timeout.
  const isCovered = !useLockState(isContentAccessible);
  const isOpen = status === 'off' || status === 'unlocked';
  const [hasOpened, setHasOpened] = useState(isOpen);
  if (isOpen && !hasOpened) {
    setHasOpened(true);
  }
  const background = { backgroundColor: colors.background };
  return (
    <View style={[layout.fill, background]}>
      <View
        testID="lockable-content"
        aria-hidden={!isOpen}
        collapsable={false}
        style={[layout.fill, !isOpen && styles.hidden]}
      >
        {hasOpened && children}
      </View>
      {isCovered && (
        <View style={[StyleSheet.absoluteFill, background]}>
          {!isOpen && status !== 'loading' && (
            <SheetHost>
              <ToastHost>
                <LockScreen />
              </ToastHost>
            </SheetHost>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // On iOS, display "none" would destroy the native stack and could close its screens.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
