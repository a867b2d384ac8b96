import { useEffect, useRef, type ReactNode, type RefObject } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScrollReset } from '@hooks/useScrollReset';
import { useTheme } from '@hooks/useTheme';
import { layout } from '@theme/layout';
import { spacing } from '@theme/metrics';

/** Keeps a focused field's label in view above the field. */
const FIELD_LABEL_OFFSET = 48;

interface FullScreenProps {
  header?: ReactNode;
  /** Stays visible under the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  isCentered?: boolean;
  /** A new value scrolls back to the top. */
  scrollResetKey?: string;
  children: ReactNode;
}

/** Returns the ref of the content view, whose focused field is scrolled above the keyboard. */
function useFocusedFieldScroll(scrollRef: RefObject<ScrollView | null>): RefObject<View | null> {
  const contentRef = useRef<View>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput() as ReturnType<
        typeof TextInput.State.currentlyFocusedInput
      > | null;
      if (contentRef.current) {
        input?.measureLayout(contentRef.current, (_left, top) => {
          scrollRef.current?.scrollTo({ y: Math.max(0, top - FIELD_LABEL_OFFSET) });
        });
      }
    });
    return () => {
      subscription.remove();
    };
  }, [scrollRef]);
  return contentRef;
}

/** A screen without the tab bar. */
export function FullScreen({
  header,
  footer,
  isCentered,
  scrollResetKey,
  children,
}: FullScreenProps) {
  // In large text the header scrolls, which leaves room for a field above the keyboard.
  const { colors, isTextLarge } = useTheme();
  const insets = useSafeAreaInsets();
  const scrollRef = useScrollReset(scrollResetKey);
  const contentRef = useFocusedFieldScroll(scrollRef);
  return (
    <View
      style={[
        layout.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        {header !== undefined && !isTextLarge && <View style={styles.header}>{header}</View>}
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          <View
            ref={contentRef}
            collapsable={false}
            style={[styles.content, isCentered && styles.centeredContent]}
          >
            {isTextLarge && header}
            {children}
          </View>
        </ScrollView>
        {footer !== undefined && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  centeredContent: { justifyContent: 'center' },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
});
