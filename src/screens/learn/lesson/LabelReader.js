import { StyleSheet, View } from 'react-native';
import { ClassSymbol } from '../../../components/ClassSymbol';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { colors, spacing } from '../../../components/theme';
import { useLocalization } from '../../../modules/localization/useLocalization';

/** A rating as it is printed on a label, then the meaning of each part. */
export function LabelReader({ section }) {
  const { localize } = useLocalization();
  return (
    <>
      <Text color="secondaryText">{localize(section.body)}</Text>
      <ListCard>
        <View style={styles.label}>
          <Text variant="display" color="background" isCentered maxFontSizeMultiplier={1.4}>
            {section.items.map(({ marking }) => marking).join(':')}
          </Text>
        </View>
        {section.items.map(({ classCode, marking, body }) => (
          <ListRow
            key={classCode}
            leading={<ClassSymbol classCode={classCode} size={36} />}
            title={marking}
            titleVariant="title"
            subtitle={localize(body)}
          />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  label: { padding: spacing.lg, backgroundColor: colors.text },
});
