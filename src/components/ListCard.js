import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { colors, spacing } from './theme';

export function Divider() {
  return <View style={styles.divider} />;
}

/** A card with a divider between its rows. */
export function ListCard({ children, ...cardProps }) {
  return (
    <Card isPadded={false} {...cardProps}>
      {Children.toArray(children).map((row, rowIndex) => (
        <Fragment key={row.key}>
          {rowIndex > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: { height: StyleSheet.hairlineWidth, marginHorizontal: spacing.lg, backgroundColor: colors.border },
});
