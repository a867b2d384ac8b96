import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@hooks/useTheme';
import { layout } from '@theme/layout';
import { spacing } from '@theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';

interface ListGroupProps {
  title?: string;
  /** Each child is one row. */
  children: ReactNode;
}

export function ListGroup({ title, children }: ListGroupProps) {
  const { colors } = useTheme();
  const rows = Children.toArray(children);
  return (
    <View style={layout.tightStack}>
      {title !== undefined && (
        <AppText role="heading" variant="bodyStrong" color="textSecondary" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {Children.map(rows, (row, index) => (
          <View style={index > 0 && [styles.separated, { borderColor: colors.outline }]}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.xs, marginHorizontal: spacing.sm },
  card: { gap: 0, paddingVertical: 2 },
  separated: { borderTopWidth: 1 },
});
