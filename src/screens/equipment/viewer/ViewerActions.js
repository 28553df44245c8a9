import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { colors, contentColumn, spacing } from '../../../components/theme';
import { useIsNarrowScreen } from '../../../components/useIsNarrowScreen';
import { useLocalization } from '../../../modules/localization/useLocalization';

/** The bottom bar. The sheet rises from behind it, so it takes the sheet's color while `isSheetOpen`. */
export function ViewerActions({ isExploded, isSheetOpen, onToggleExploded, onOpenProcedure }) {
  const { t } = useLocalization();
  const insets = useSafeAreaInsets();
  const isCompact = useIsNarrowScreen();
  return (
    <View style={[isSheetOpen && styles.sheetColor, { paddingBottom: insets.bottom }]}>
      <View style={styles.buttons}>
        <ButtonRow>
          <Button
            role="switch"
            aria-checked={isExploded}
            variant={isExploded ? 'selected' : 'secondary'}
            isCompact={isCompact}
            icon={isExploded ? 'arrows-in' : 'arrows-out'}
            label={t('equipment.viewer.exploded')}
            onPress={onToggleExploded}
          />
          <Button
            variant="secondary"
            isCompact={isCompact}
            icon="list-numbers"
            label={t('equipment.viewer.passSteps')}
            onPress={onOpenProcedure}
          />
        </ButtonRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheetColor: { backgroundColor: colors.surface },
  buttons: { ...contentColumn, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
});
