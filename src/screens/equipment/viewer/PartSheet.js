import BottomSheet from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { Heading } from '../../../components/Heading';
import { IconButton } from '../../../components/IconButton';
import { IconText } from '../../../components/IconText';
import { Text } from '../../../components/Text';
import { colors, contentColumn, radii, spacing } from '../../../components/theme';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useLocalization } from '../../../modules/localization/useLocalization';
import { CAMERA_TIMING } from './timing';
import { useAndroidBack } from './useAndroidBack';

// Longer than the distance at which a scroll starts, so that text which overflows scrolls before the sheet moves.
const CLOSE_DRAG_DISTANCE = 24;

// The library's own handle and background carry English accessibility labels.
function SheetHandle() {
  return <View style={styles.handle} />;
}

function SheetBackground({ style }) {
  return <View style={[style, styles.background]} />;
}

/** Explains `part`. Its `height` is the same for every part, so that Previous and Next stay under the finger. */
export function PartSheet({ parts, part, height, onSelect, onClose }) {
  const { t, localize } = useLocalization();
  const partIndex = parts.indexOf(part);
  const selectNeighbor = (step) => onSelect(parts.at((partIndex + step) % parts.length).id);
  const partName = localize(part.name);
  useAndroidBack(onClose);

  useAnnouncement(partName);

  return (
    <BottomSheet
      snapPoints={[height]}
      enableDynamicSizing={false}
      enableOverDrag={false}
      enablePanDownToClose
      activeOffsetY={CLOSE_DRAG_DISTANCE}
      animationConfigs={CAMERA_TIMING}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
      onClose={onClose}
    >
      <View testID="part-sheet-header" style={styles.header}>
        <View style={styles.titles}>
          <Text variant="overline" color="accentText" maxFontSizeMultiplier={1.2}>
            {t('equipment.part.position', { number: partIndex + 1, total: parts.length })}
          </Text>
          <Heading maxFontSizeMultiplier={1.2}>{partName}</Heading>
        </View>
        <IconButton icon="caret-left" label={t('equipment.part.previous')} onPress={() => selectNeighbor(-1)} />
        <IconButton icon="caret-right" label={t('equipment.part.next')} onPress={() => selectNeighbor(1)} />
        <IconButton icon="x" label={t('common.close')} onPress={onClose} />
      </View>
      <ScrollView
        key={part.id}
        tabIndex={0}
        persistentScrollbar
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <Text>{localize(part.function)}</Text>
        <IconText icon="list-checks" iconColor="success" variant="caption" color="secondaryText">
          <Text variant="captionStrong">{t('equipment.part.monthlyCheck')}</Text>
          {'\n'}
          {localize(part.monthlyCheck)}
        </IconText>
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet, backgroundColor: colors.surface },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.muted,
  },
  header: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
  content: { ...contentColumn, gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
});
