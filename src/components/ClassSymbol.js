import { useTranslation } from 'react-i18next';
import { classSymbols } from '../../assets/interface';
import { Picture } from './Picture';

export function ClassSymbol({ classCode, size = 32 }) {
  const { t } = useTranslation();
  return (
    <Picture
      source={classSymbols[classCode]}
      label={t('common.className', { classCode })}
      cachePolicy="memory"
      style={{ width: size, height: size }}
    />
  );
}
