import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useLocalization } from '../../../modules/localization/useLocalization';

/** The frame of a set-up step that shows no camera. */
export function SetupPage({ footer, children }) {
  const { t } = useLocalization();
  return (
    <Screen header={<ScreenHeader hasCloseIcon title={t('spatial.title')} />} footer={footer}>
      {children}
    </Screen>
  );
}
