import { StyleSheet, View } from 'react-native';
import { useTheme } from '@hooks/useTheme';
import { layout } from '@theme/layout';
import { radii, spacing } from '@theme/metrics';
import { AppText } from './AppText';

interface BulletListProps {
  items: string[];
  isNumbered?: boolean;
}

export function BulletList({ items, isNumbered }: BulletListProps) {
  const { colors } = useTheme();
  return (
    <View style={layout.tightStack}>
      {items.map((item, index) => (
        <View key={item} accessible style={styles.item}>
          {isNumbered ? (
            <View
              style={[styles.number, layout.centered, { backgroundColor: colors.surfaceVariant }]}
            >
              <AppText variant="captionStrong" isConstrained>
                {index + 1}
              </AppText>
            </View>
          ) : (
            <View style={[styles.bullet, { backgroundColor: colors.textTertiary }]} />
          )}
          <AppText style={layout.fill}>{item}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.md },
  number: { width: 22, height: 22, borderRadius: radii.full },
  bullet: {
    width: 5,
    height: 5,
    marginTop: spacing.sm,
    marginLeft: spacing.xs,
    borderRadius: radii.full,
  },
});
