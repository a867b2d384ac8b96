import { useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { AppText } from '@components/ui/AppText';
import { ErrorMessage } from '@components/ui/ErrorMessage';
import { countCharacters, limitTextEdit } from '@domain/text';
import { useTheme } from '@hooks/useTheme';
import { commonText } from '@i18n/common';
import { layout } from '@theme/layout';
import { radii, sizes, spacing } from '@theme/metrics';
import { fontFamilies, MAX_FONT_SCALE } from '@theme/typography';

interface TextFieldProps extends Pick<
  TextInputProps,
  'placeholder' | 'inputMode' | 'autoComplete' | 'autoCapitalize' | 'autoCorrect'
> {
  label: string;
  value: string;
  /** Counted in grapheme clusters. `TextInput`'s own limit would split an emoji. */
  maxLength: number;
  /** More than 1 makes the field multi-line and shows a character count. */
  lineCount?: number;
  errorMessage?: string | null;
  onChangeText: (value: string) => void;
}

const LINE_HEIGHT = 22;

export function TextField({
  label,
  value,
  maxLength,
  lineCount = 1,
  errorMessage = null,
  onChangeText,
  ...inputProps
}: TextFieldProps) {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [wasShortened, setWasShortened] = useState(false);
  const isMultiline = lineCount > 1;
  const focusColor = isFocused ? colors.primary : colors.surfaceVariant;

  function handleChangeText(text: string) {
    const limitedText = limitTextEdit(value, text, maxLength);
    setWasShortened(limitedText !== text);
    onChangeText(limitedText);
  }

  return (
    <View style={layout.tightStack}>
      <View style={layout.row}>
        <AppText variant="heading" style={layout.fill}>
          {label}
        </AppText>
        {isMultiline && (
          <AppText
            variant="caption"
            color="textSecondary"
          >{`${countCharacters(value)} / ${maxLength}`}</AppText>
        )}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        multiline={isMultiline}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textTertiary}
        cursorColor={colors.primary}
        onChangeText={handleChangeText}
        onFocus={() => {
          setIsFocused(true);
        }}
        onBlur={() => {
          setIsFocused(false);
        }}
        style={[
          styles.input,
          isMultiline && [styles.multiline, { minHeight: lineCount * LINE_HEIGHT + spacing.xl }],
          {
            color: colors.textPrimary,
            backgroundColor: colors.surfaceVariant,
            borderColor: errorMessage === null ? focusColor : colors.danger,
          },
        ]}
        {...inputProps}
      />
      <ErrorMessage
        message={errorMessage ?? (wasShortened ? commonText.formatLengthLimit(maxLength) : null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.button,
    padding: spacing.md,
    borderWidth: 2,
    borderRadius: radii.control,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // A longer text scrolls inside the field, so that the caret stays above the keyboard.
  multiline: { maxHeight: 160, lineHeight: LINE_HEIGHT, textAlignVertical: 'top' },
});
