import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

/** The frame of a set-up step that shows no camera. */
export function SetupPage({ footer, children }) {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader hasCloseIcon title={t('spatial.title')} />} footer={footer}>
      {children}
    </Screen>
  );
}
