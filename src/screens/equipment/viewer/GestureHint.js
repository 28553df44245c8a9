import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { spacing } from '../../../components/theme';
import { useLocalization } from '../../../modules/localization/useLocalization';
import { useSettings } from '../../../modules/settings/useSettings';

const ICON_BY_GESTURE = { drag: 'hand-swipe-right', pinch: 'magnifying-glass-plus', tap: 'hand-tap' };

/** Shows the gestures until the learner dismisses it, once for all models. */
export function GestureHint() {
  const { t } = useLocalization();
  const { settings, updateSettings } = useSettings();
  if (settings.hasSeenViewerHint) {
    return null;
  }
  return (
    <Card isPadded={false} style={styles.card}>
      {Object.entries(ICON_BY_GESTURE).map(([gestureName, icon]) => (
        <View key={gestureName} style={styles.gesture}>
          <Icon name={icon} color="accent" />
          <Text variant="caption" isCentered maxFontSizeMultiplier={1.3}>
            {t(`equipment.hint.gestures.${gestureName}`)}
          </Text>
        </View>
      ))}
      <IconButton
        icon="x"
        label={t('equipment.hint.dismiss')}
        style={styles.dismissButton}
        onPress={() => updateSettings({ hasSeenViewerHint: true })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.xs, marginHorizontal: spacing.screen, padding: spacing.sm },
  gesture: { flex: 1, alignItems: 'center', gap: spacing.xs },
  dismissButton: { alignSelf: 'center' },
});
