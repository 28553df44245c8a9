import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useLocalization } from '../../../modules/localization/useLocalization';
import { OneFingerSwitch } from './OneFingerSwitch';
import { OverlayCard } from './OverlayCard';
import { StartButton } from './StartButton';

/** The paused state, which explains `interruption` where there is one. `onResume` is absent before the run starts. */
export function PauseCard({ interruption, sceneImages, onResume, onUseScreenScene, onQuit }) {
  const { t } = useLocalization();

  function resumeRun() {
    interruption?.onResume();
    onResume?.();
  }

  const isResumeOffered = interruption?.isPermanent !== true;
  const actions = (
    <>
      {isResumeOffered && (
        <StartButton
          sceneImages={sceneImages}
          label={t('practice.pause.resume')}
          isDisabled={interruption?.canResume === false}
          onPress={resumeRun}
        />
      )}
      {interruption && (
        <Button
          variant={isResumeOffered ? 'secondary' : 'primary'}
          label={t('common.useScreenScene')}
          onPress={onUseScreenScene}
        />
      )}
      <Button variant="plain" isCompact label={t('practice.pause.quit')} onPress={onQuit} />
    </>
  );
  return (
    <OverlayCard title={interruption?.title ?? t('practice.pause.title')} actions={actions}>
      <Text color="secondaryText">{interruption?.message ?? t('practice.pause.message')}</Text>
      {interruption === null && <OneFingerSwitch />}
    </OverlayCard>
  );
}
