import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SheetHost } from '@components/ui/SheetHost';
import { useLockState } from '@hooks/useAppStore';
import { useTheme } from '@hooks/useTheme';
import { layout } from '@theme/layout';
import { LockScreen } from './LockScreen';

interface LockGateProps {
  children: ReactNode;
}

/** Mounts `children` at the first unlock. A later lock hides them, which keeps unsaved input. */
export function LockGate({ children }: LockGateProps) {
  const { colors } = useTheme();
  const status = useLockState((state) => state.status);
  // The cover keeps the content from showing for a frame before a timeout locks the app.
  const isCovered = useLockState((state) => state.status === 'unlocked' && state.isInBackground);
  const isOpen = status === 'off' || status === 'unlocked';
  const [hasOpened, setHasOpened] = useState(isOpen);
  if (isOpen && !hasOpened) {
    setHasOpened(true);
  }
  return (
    <View style={[layout.fill, { backgroundColor: colors.background }]}>
      <View aria-hidden={!isOpen} collapsable={false} style={isOpen ? layout.fill : styles.hidden}>
        {hasOpened && children}
      </View>
      {isCovered && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]} />
      )}
      {!isOpen && status !== 'loading' && (
        <SheetHost>
          <LockScreen />
        </SheetHost>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
