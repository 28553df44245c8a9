import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { colors, radii, sizes, spacing } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { useLocalization } from '../../../modules/localization/useLocalization';

/** Explains why the carbon dioxide extinguisher is the one without a gauge. */
export function NoGaugeNote() {
  const { t } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);
  return (
    <>
      <Touchable label={t('equipment.noGauge.open')} style={styles.link} onPress={() => setIsOpen(true)}>
        <Icon name="gauge" size={18} color="accentText" />
        <Text variant="captionStrong" color="accentText" maxFontSizeMultiplier={1.3} style={styles.label}>
          {t('equipment.noGauge.open')}
        </Text>
      </Touchable>
      {isOpen && (
        <Dialog
          icon="gauge"
          title={t('equipment.noGauge.title')}
          message={t('equipment.noGauge.body')}
          onRequestClose={closeDialog}
        >
          <Button label={t('common.close')} onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: {
    position: 'absolute',
    top: 0,
    left: spacing.md,
    maxWidth: '38%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: colors.overlay,
  },
  label: { flexShrink: 1 },
});
