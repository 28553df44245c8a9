import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { contentColumn, spacing } from '../../components/theme';
import { useLocalization } from '../../modules/localization/useLocalization';

const LABEL_KEY_BY_FILTER = {
  all: 'history.filters.all',
  guided: 'common.modes.guided',
  free: 'common.modes.free',
  assessment: 'common.modes.assessment',
  exercise: 'history.filters.exercise',
};

export function FilterBar({ selectedFilter, onSelect }) {
  const { t } = useLocalization();
  return (
    <View style={contentColumn}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="radiogroup" aria-label={t('history.filters.label')} style={styles.chips}>
          {Object.entries(LABEL_KEY_BY_FILTER).map(([filter, labelKey]) => (
            <Chip
              key={filter}
              label={t(labelKey)}
              isSelected={filter === selectedFilter}
              onPress={() => onSelect(filter)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
});
