import { Button } from '../../../components/Button';
import { useLocalization } from '../../../modules/localization/useLocalization';

export function ScreenSceneButton({ variant = 'secondary', ...buttonProps }) {
  const { t } = useLocalization();
  return <Button label={t('common.useScreenScene')} variant={variant} {...buttonProps} />;
}
