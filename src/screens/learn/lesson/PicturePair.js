import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { colors, spacing } from '../../../components/theme';
import { useLocalization } from '../../../modules/localization/useLocalization';

/** One of two cards in a PicturePair: `children` as its picture, over the `title` and `body` of `item`. */
export function PictureCard({ item, titleColor, children }) {
  const { localize } = useLocalization();
  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.picture}>{children}</View>
      <View style={styles.caption}>
        <Text maxFontSizeMultiplier={1.5} variant="bodyStrong" color={titleColor}>
          {localize(item.title)}
        </Text>
        <Text maxFontSizeMultiplier={1.5} variant="caption" color="secondaryText">
          {localize(item.body)}
        </Text>
      </View>
    </Card>
  );
}

export function PicturePair({ children }) {
  return <View style={styles.pair}>{children}</View>;
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.sm },
  card: { flex: 1 },
  picture: { height: 160, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.raisedSurface },
  caption: { padding: spacing.md },
});
