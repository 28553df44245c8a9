import { Button } from '../../../components/Button';
import { Heading } from '../../../components/Heading';
import { IconText } from '../../../components/IconText';
import { useLocalization } from '../../../modules/localization/useLocalization';
import { PlacementIllustration } from './PlacementIllustration';
import { ScreenSceneButton } from './ScreenSceneButton';
import { SetupPage } from './SetupPage';

/** Explains the camera permission before the system asks for it. */
export function PermissionPage({ isRequesting, onContinue, onFallbackToScreen }) {
  const { t } = useLocalization();
  return (
    <SetupPage
      footer={
        <>
          <Button label={t('common.continue')} isDisabled={isRequesting} onPress={onContinue} />
          <ScreenSceneButton variant="plain" isCompact onPress={onFallbackToScreen} />
        </>
      }
    >
      <PlacementIllustration />
      <Heading variant="display">{t('spatial.permission.title')}</Heading>
      <IconText icon="camera">{t('spatial.permission.purpose')}</IconText>
      <IconText icon="shield-check" iconColor="success">
        {t('spatial.permission.privacy')}
      </IconText>
      <IconText icon="device-mobile" iconColor="secondaryText">
        {t('spatial.permission.prompt')}
      </IconText>
    </SetupPage>
  );
}
