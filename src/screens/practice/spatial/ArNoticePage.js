import { Button } from '../../../components/Button';
import { GoogleArNotice } from '../../../components/GoogleArNotice';
import { Heading } from '../../../components/Heading';
import { useLocalization } from '../../../modules/localization/useLocalization';
import { useSettings } from '../../../modules/settings/useSettings';
import { ScreenSceneButton } from './ScreenSceneButton';
import { SetupPage } from './SetupPage';

/** The notice that Google requires before an app first starts ARCore. */
export function ArNoticePage({ onContinue, onFallbackToScreen }) {
  const { t } = useLocalization();
  const { updateSettings } = useSettings();

  function acknowledgeNotice() {
    updateSettings({ hasSeenArNotice: true });
    onContinue();
  }

  return (
    <SetupPage
      footer={
        <>
          <Button label={t('common.continue')} onPress={acknowledgeNotice} />
          <ScreenSceneButton variant="plain" isCompact onPress={onFallbackToScreen} />
        </>
      }
    >
      <Heading variant="display">{t('spatial.arNotice.title')}</Heading>
      <GoogleArNotice />
    </SetupPage>
  );
}
