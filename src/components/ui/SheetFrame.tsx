import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  Animated,
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '@hooks/useBackButton';
import { useTheme } from '@hooks/useTheme';
import { commonText } from '@i18n/common';
import { layout } from '@theme/layout';
import { radii, sizes, spacing } from '@theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const SPRING = {
  stiffness: 320,
  damping: 34,
  overshootClamping: true,
  restDisplacementThreshold: 0.005,
  restSpeedThreshold: 0.05,
};

export interface SheetProps {
  title: string;
  message?: string;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
  onClose: () => void;
  children?: ReactNode;
}

interface SheetFrameProps extends SheetProps {
  isOpen: boolean;
  isOnTop: boolean;
  onExited: () => void;
}

/** Returns a value that springs from 0 to 1 while `isOpen`, and back before `onExited`. */
function useOpenProgress(isOpen: boolean, onExited: () => void): Animated.Value {
  const { isMotionReduced } = useTheme();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));
  const handleEnd = useEffectEvent(() => {
    if (!isOpen) {
      onExited();
    }
  });
  useEffect(() => {
    if (isMotionReduced) {
      handleEnd();
    } else {
      Animated.spring(progress, {
        ...SPRING,
        toValue: isOpen ? 1 : 0,
        useNativeDriver: true,
      }).start(({ finished }) => {
        if (finished) {
          handleEnd();
        }
      });
    }
  }, [isOpen, isMotionReduced, progress]);
  return progress;
}

/** Scrolls to the end when a choice adds content, so that a follow-up question is not missed. */
function useScrollOnGrowth() {
  const { isMotionReduced } = useTheme();
  const ref = useRef<ScrollView>(null);
  const contentHeight = useRef(Infinity);
  function handleContentSizeChange(_width: number, height: number) {
    if (height > contentHeight.current + sizes.touchTarget) {
      ref.current?.scrollToEnd({ animated: !isMotionReduced });
    }
    // A hidden sheet reports a height of zero.
    contentHeight.current = height || Infinity;
  }
  return { ref, onContentSizeChange: handleContentSizeChange };
}

export function SheetFrame({
  title,
  message,
  footer,
  onClose,
  children,
  isOpen,
  isOnTop,
  onExited,
}: SheetFrameProps) {
  // In large text a pinned footer would leave no room, so it scrolls with the content.
  const { colors, isTextLarge } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const progress = useOpenProgress(isOpen, onExited);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [height, 0] });
  const scrollProps = useScrollOnGrowth();
  useBackButton(isOnTop, onClose);
  const titleRef = useRef<View>(null);
  useEffect(() => {
    if (isOnTop && titleRef.current) {
      Keyboard.dismiss();
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }
  }, [isOnTop]);

  return (
    <View
      aria-hidden={!isOnTop}
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        { paddingTop: insets.top + spacing.xl },
        !isOpen && styles.closing,
      ]}
    >
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, { opacity: progress, backgroundColor: colors.scrim }]}
      >
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={layout.fill} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-modal={isOnTop}
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          {
            backgroundColor: colors.surface,
            paddingBottom: insets.bottom + spacing.lg,
            transform: [{ translateY }],
          },
        ]}
      >
        <View style={[layout.row, styles.header]}>
          <View ref={titleRef} tabIndex={-1} accessible role="heading" style={styles.title}>
            <AppText variant="sheetTitle">{title}</AppText>
          </View>
          <IconButton icon={X} label={commonText.close} onPress={onClose} />
        </View>
        <ScrollView
          {...scrollProps}
          style={styles.scrollView}
          contentContainerStyle={styles.section}
          alwaysBounceVertical={false}
        >
          {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
          {children}
          {isTextLarge && footer}
        </ScrollView>
        {footer !== undefined && !isTextLarge && (
          <View style={[styles.section, styles.footer]}>{footer}</View>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', overflow: 'hidden' },
  closing: { pointerEvents: 'none' },
  sheet: { flexShrink: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  header: { paddingHorizontal: 20, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  title: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
  scrollView: { flexGrow: 0, flexShrink: 1 },
  section: { gap: spacing.md, paddingHorizontal: 20 },
  footer: { gap: spacing.sm, paddingTop: spacing.lg },
});
