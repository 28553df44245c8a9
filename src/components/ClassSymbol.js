import { classSymbols } from '../../assets/interface';
import { useLocalization } from '../modules/localization/useLocalization';
import { Picture } from './Picture';

export function ClassSymbol({ classCode, size = 32 }) {
  const { t } = useLocalization();
  return (
    <Picture
      source={classSymbols[classCode]}
      label={t('common.className', { classCode })}
      cachePolicy="memory"
      style={{ width: size, height: size }}
    />
  );
}
