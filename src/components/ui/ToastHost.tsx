import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnimatedNumber } from '@hooks/useAnimatedNumber';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { useTheme } from '@hooks/useTheme';
import { commonText } from '@i18n/common';
import { layout } from '@theme/layout';
import { radii, sizes, spacing } from '@theme/metrics';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { ScalingPressable } from './ScalingPressable';

const BRIEF_TIMEOUT_MS = 3000;
const EXTENDED_TIMEOUT_MS = 8000;
/** Undo can appear under the finger, so the second half of a double tap must not reach it. */
const UNDO_GUARD_MS = 400;

interface ToastContent {
  message: string;
  isError?: boolean;
  onUndo?: () => void;
}

const ToastPresenterContext = createContext<(content: ToastContent) => void>(() => {
  throw new Error('useToastPresenter requires a ToastHost ancestor.');
});

export function useToastPresenter(): (content: ToastContent) => void {
  return use(ToastPresenterContext);
}

interface ToastViewProps extends ToastContent {
  onDismiss: () => void;
}

function ToastView({ message, isError, onUndo, onDismiss }: ToastViewProps) {
  const { colors } = useTheme();
  const bottom = useSafeAreaInsets().bottom + sizes.tabBar + spacing.md;
  const [isUndoGuarded, setIsUndoGuarded] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => {
      setIsUndoGuarded(false);
    }, UNDO_GUARD_MS);
    return () => {
      clearTimeout(timeoutId);
    };
  }, []);
  useAnnouncement(message, null);
  const opacity = useAnimatedNumber(1, { initialValue: 0 });
  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [spacing.lg, 0] });
  return (
    <Animated.View
      style={[
        layout.row,
        styles.toast,
        {
          bottom,
          opacity,
          backgroundColor: isError ? colors.danger : colors.inverseSurface,
          transform: [{ translateY }],
        },
      ]}
    >
      {isError && <Glyph icon={CircleAlert} color="onInverseSurface" />}
      <View accessible role={isError ? 'alert' : 'status'} style={styles.message}>
        <AppText color="onInverseSurface">{message}</AppText>
      </View>
      {onUndo && (
        <ScalingPressable
          onPress={() => {
            onDismiss();
            onUndo();
          }}
          style={[layout.centered, styles.undo, isUndoGuarded && styles.guarded]}
        >
          <AppText variant="bodyStrong" color="inversePrimary">
            {commonText.undo}
          </AppText>
        </ScalingPressable>
      )}
    </Animated.View>
  );
}

interface ToastHostProps {
  children: ReactNode;
}

export function ToastHost({ children }: ToastHostProps) {
  const [toast, setToast] = useState<ToastContent | null>(null);
  useEffect(() => {
    if (!toast) {
      return undefined;
    }

    const timeout = toast.onUndo || toast.isError ? EXTENDED_TIMEOUT_MS : BRIEF_TIMEOUT_MS;
    const timeoutId = setTimeout(() => {
      setToast(null);
    }, timeout);
    return () => {
      clearTimeout(timeoutId);
    };
  }, [toast]);
  return (
    <ToastPresenterContext value={setToast}>
      {children}
      {toast && (
        <ToastView
          key={toast.message}
          {...toast}
          onDismiss={() => {
            setToast(null);
          }}
        />
      )}
    </ToastPresenterContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, paddingVertical: spacing.md, pointerEvents: 'none' },
  guarded: { pointerEvents: 'none' },
  undo: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
});
