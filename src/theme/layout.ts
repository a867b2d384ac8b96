import { StyleSheet } from 'react-native';
import { spacing } from './metrics';

/** Layout styles that many components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  stack: { gap: spacing.md },
  tightStack: { gap: spacing.sm },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
