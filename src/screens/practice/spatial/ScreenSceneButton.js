import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';

export function ScreenSceneButton({ variant = 'secondary', ...buttonProps }) {
  const { t } = useTranslation();
  return <Button label={t('common.useScreenScene')} variant={variant} {...buttonProps} />;
}
