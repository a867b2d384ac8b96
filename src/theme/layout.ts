import { StyleSheet } from 'react-native';
import { spacing } from './metrics';

/** Layout styles that many components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  /** Takes the free width of a row, and its own height in a stacked row. */
  growingText: { flexGrow: 1, flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  /** Replaces a row whose parts no longer fit side by side. */
  stackedRow: { flexDirection: 'column', alignItems: 'flex-start', gap: spacing.sm },
  stack: { gap: spacing.md },
  tightStack: { gap: spacing.sm },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
