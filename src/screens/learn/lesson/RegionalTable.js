import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../../components/ListCard';
import { Text } from '../../../components/Text';
import { colors, radii, spacing } from '../../../components/theme';
import { useLocalization } from '../../../modules/localization/useLocalization';
import { tableCellStyle, TableRow } from '../TableRow';

/** `classCode` is null where the region has no class for the fuel. */
function ClassCell({ regionName, classCode, differsFromUs }) {
  const { t } = useLocalization();
  const label = classCode
    ? t('learn.lesson.regional.regionClass', { regionName, classCode })
    : t('learn.lesson.regional.noClass', { regionName });
  return (
    <View accessible role="img" aria-label={label} style={tableCellStyle}>
      <View style={[styles.letter, differsFromUs && styles.highlighted]}>
        <Text variant="title" color={differsFromUs ? 'warning' : 'text'} maxFontSizeMultiplier={1.4}>
          {classCode ?? '–'}
        </Text>
      </View>
    </View>
  );
}

export function RegionalTable({ section }) {
  const { localize } = useLocalization();
  return (
    <>
      <ListCard>
        <TableRow>
          {section.regions.map(({ id, name }) => (
            <View key={id} aria-hidden style={tableCellStyle}>
              <Text
                color="secondaryText"
                variant="caption"
                isCentered
                maxFontSizeMultiplier={1.1}
                style={styles.region}
              >
                {localize(name)}
              </Text>
            </View>
          ))}
        </TableRow>
        {section.items.map(({ title, classCodeByRegionId }, itemIndex) => (
          <TableRow key={itemIndex} label={localize(title)}>
            {section.regions.map(({ id, name }) => (
              <ClassCell
                key={id}
                regionName={localize(name)}
                classCode={classCodeByRegionId[id]}
                differsFromUs={classCodeByRegionId[id] !== classCodeByRegionId.us}
              />
            ))}
          </TableRow>
        ))}
      </ListCard>
      <Text variant="caption" color="secondaryText">
        {localize(section.body)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  region: { fontSize: 13, lineHeight: 16 },
  letter: { minWidth: 36, alignItems: 'center', paddingVertical: spacing.xs, borderRadius: radii.small },
  highlighted: { borderWidth: 1, borderColor: colors.warning, backgroundColor: colors.warningSurface },
});
