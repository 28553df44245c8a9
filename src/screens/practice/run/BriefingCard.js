import { StyleSheet } from 'react-native';
import { IconText } from '../../../components/IconText';
import { NumberedList } from '../../../components/NumberedList';
import { Text } from '../../../components/Text';
import { spacing } from '../../../components/theme';
import { useLocalization } from '../../../modules/localization/useLocalization';
import { useSettings } from '../../../modules/settings/useSettings';
import { OneFingerSwitch } from './OneFingerSwitch';
import { OverlayCard } from './OverlayCard';
import { StartButton } from './StartButton';

function ControlsGuide({ isOneFingerControl }) {
  const { t } = useLocalization();
  return (
    <>
      <IconText icon="hand-grabbing">{t('practice.briefing.pullControl')}</IconText>
      <IconText icon="hand-swipe-right">{t('practice.briefing.aimControl')}</IconText>
      <IconText icon="hand-fist-fill">
        {t(isOneFingerControl ? 'practice.briefing.latchControl' : 'practice.briefing.holdControl')}
      </IconText>
      <OneFingerSwitch />
    </>
  );
}

function SpecialistSteps({ agent }) {
  const { t, localize } = useLocalization();
  return (
    <>
      <Text variant="overline" color="accentText">
        {t(agent.passApplies ? 'practice.briefing.extraSteps' : 'practice.briefing.specialistSteps')}
      </Text>
      <NumberedList steps={agent.specialistSteps.map((step) => ({ body: localize(step) }))} style={styles.steps} />
    </>
  );
}

/** What to know before the clock starts: the distance, the controls on a first run, and any specialist steps. */
export function BriefingCard({ model, agent, isGuided, technique, sceneImages, onStart }) {
  const { t, localize } = useLocalization();
  const { settings, updateSettings } = useSettings();

  function startRun() {
    if (!settings.hasSeenControls) {
      updateSettings({ hasSeenControls: true });
    }
    onStart();
  }

  return (
    <OverlayCard
      title={localize(agent.name)}
      actions={<StartButton sceneImages={sceneImages} label={t('practice.briefing.start')} onPress={startRun} />}
    >
      <IconText icon="ruler">{t('practice.briefing.distance', { range: localize(model.rangeText) })}</IconText>
      {!settings.hasSeenControls && <ControlsGuide isOneFingerControl={settings.oneFingerControl} />}
      {isGuided && technique !== 'direct' && <SpecialistSteps agent={agent} />}
    </OverlayCard>
  );
}

const styles = StyleSheet.create({
  steps: { padding: 0, gap: spacing.sm, borderRadius: 0 },
});
