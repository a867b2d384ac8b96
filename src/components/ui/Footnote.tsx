import { StyleSheet } from 'react-native';
import { spacing } from '@theme/metrics';
import { AppText } from './AppText';

interface FootnoteProps {
  text: string;
}

/** Small print beside cards. */
export function Footnote({ text }: FootnoteProps) {
  return (
    <AppText variant="caption" color="textSecondary" style={styles.footnote}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footnote: { marginHorizontal: spacing.sm },
});
