import Delete from 'lucide-react-native/icons/delete';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@components/ui/AppText';
import { ErrorMessage } from '@components/ui/ErrorMessage';
import { Glyph } from '@components/ui/Glyph';
import { ScalingPressable } from '@components/ui/ScalingPressable';
import { PIN_LENGTH } from '@domain/lockPolicy';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { useTheme } from '@hooks/useTheme';
import { lockText } from '@i18n/lock';
import { layout } from '@theme/layout';
import { radii, spacing } from '@theme/metrics';

const KEY_SIZE = 68;
const DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '0'];

interface PinPadProps {
  title: string;
  errorMessage: string | null;
  isDisabled?: boolean;
  /** Called with the last digit, after which the pad is empty again. */
  onComplete: (pin: string) => void;
}

export function PinPad({ title, errorMessage, isDisabled, onComplete }: PinPadProps) {
  const { colors } = useTheme();
  const [digits, setDigits] = useState('');
  const progressLabel = lockText.formatProgress(digits.length);
  useAnnouncement(progressLabel);

  function appendDigit(digit: string) {
    const pin = digits + digit;
    setDigits(pin.length < PIN_LENGTH ? pin : '');
    if (pin.length === PIN_LENGTH) {
      onComplete(pin);
    }
  }

  return (
    <View style={styles.pad}>
      <AppText role="heading" variant="sheetTitle" isCentered>
        {title}
      </AppText>
      <View
        accessible
        role="img"

        aria-label={progressLabel}
        style={styles.dots}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              { borderColor: colors.primary },
              index < digits.length && { backgroundColor: colors.primary },
            ]}
          />
        ))}
      </View>
      <View style={styles.errorArea}>
        <ErrorMessage message={digits === '' ? errorMessage : null} />
      </View>
      <View style={styles.keys}>
        {DIGITS.map((digit) => (
          <ScalingPressable
            key={digit}
            disabled={isDisabled}
            onPress={() => {
              appendDigit(digit);
            }}
            style={[styles.key, layout.centered, { backgroundColor: colors.surfaceVariant }]}
          >
            <AppText variant="screenTitle" isConstrained>
              {digit}
            </AppText>
          </ScalingPressable>
        ))}
        <ScalingPressable
          aria-label={lockText.deleteDigit}
          disabled={digits === ''}
          onPress={() => {
            setDigits(digits.slice(0, -1));
          }}
          style={[styles.key, layout.centered]}
        >
          <Glyph icon={Delete} size={26} />
        </ScalingPressable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { alignItems: 'center', gap: spacing.md },
  dots: { flexDirection: 'row', gap: spacing.lg },
  dot: { width: 14, height: 14, borderWidth: 2, borderRadius: radii.full },
  // Reserves one line, so that the keys do not move when an error appears.
  errorArea: { alignSelf: 'stretch', minHeight: 46 },
  keys: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.xl,
    rowGap: spacing.md,
    width: 3 * KEY_SIZE + 2 * spacing.xl + 1,
  },
  key: { width: KEY_SIZE, height: KEY_SIZE, borderRadius: radii.full },
});
