import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme';
import { models } from '../../modules/catalog/catalog';
import { useLocalization } from '../../modules/localization/useLocalization';
import { ModelCard } from './ModelCard';

export function EquipmentScreen({ navigation }) {
  const { t } = useLocalization();
  return (
    <Screen>
      <View style={styles.grid}>
        {models.map((model) => (
          <ModelCard
            key={model.id}
            model={model}
            style={styles.cell}
            onPress={() => navigation.navigate('Viewer', { modelId: model.id })}
          />
        ))}
        <Card
          isPadded={false}
          label={t('equipment.compare.title')}
          style={[styles.cell, styles.comparison]}
          onPress={() => navigation.navigate('CompareAgents')}
        >
          <Icon name="table" size={40} color="accent" />
          <Text variant="bodyStrong" isCentered maxFontSizeMultiplier={1.4} style={styles.comparisonText}>
            {t('equipment.compare.title')}
          </Text>
          <Text
            variant="caption"
            color="secondaryText"
            isCentered
            maxFontSizeMultiplier={1.4}
            style={styles.comparisonText}
          >
            {t('equipment.compare.body')}
          </Text>
        </Card>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexBasis: '40%' },
  comparison: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  comparisonText: { paddingHorizontal: spacing.md },
});
