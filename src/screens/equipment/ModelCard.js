import { StyleSheet, View } from 'react-native';
import { stageImages, thumbnails } from '../../../assets/extinguishers';
import { Card } from '../../components/Card';
import { ClassSymbolRow } from '../../components/ClassSymbolRow';
import { Picture } from '../../components/Picture';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme';
import { getFireClassesByRating } from '../../modules/catalog/catalog';
import { useLocalization } from '../../modules/localization/useLocalization';

export function ModelCard({ model, ...cardProps }) {
  const { localize } = useLocalization();
  return (
    <Card isPadded={false} {...cardProps}>
      <View style={styles.pictureArea}>
        <Picture source={stageImages.glow} contentFit="fill" style={styles.glow} />
        <Picture source={thumbnails[model.id]} contentFit="contain" style={styles.thumbnail} />
      </View>
      <View style={styles.caption}>
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.5}>
          {localize(model.name)}
        </Text>
        <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.5}>
          {localize(model.capacity)}
        </Text>
      </View>
      <ClassSymbolRow fireClasses={getFireClassesByRating(model.agentId, 'rated')} size={24} style={styles.classes} />
    </Card>
  );
}

const styles = StyleSheet.create({
  pictureArea: { width: '100%', aspectRatio: 0.86, paddingTop: spacing.md },
  glow: { position: 'absolute', top: '-10%', left: '-20%', width: '140%', height: '125%' },
  thumbnail: { flex: 1 },
  caption: { flexGrow: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  classes: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
