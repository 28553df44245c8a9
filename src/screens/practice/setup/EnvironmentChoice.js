import { StyleSheet } from 'react-native';
import { Text } from '../../../components/Text';
import { useLocalization } from '../../../modules/localization/useLocalization';
import { ChoiceGroup } from './ChoiceGroup';
import { LabeledTile } from './LabeledTile';

const ICON_BY_ENVIRONMENT = { screen: 'device-mobile', spatial: 'cube-focus' };

export function EnvironmentChoice({ environment, onChange }) {
  const { t } = useLocalization();
  return (
    <ChoiceGroup title={t('practice.setup.environment')}>
      {Object.entries(ICON_BY_ENVIRONMENT).map(([option, icon]) => (
        <LabeledTile
          key={option}
          icon={icon}
          label={t(`common.environments.${option}`)}
          isSelected={option === environment}
          onPress={() => onChange(option)}
        />
      ))}
      {environment === 'spatial' && (
        <Text variant="caption" color="secondaryText" style={styles.hint}>
          {t('practice.setup.spatialHint')}
        </Text>
      )}
    </ChoiceGroup>
  );
}

const styles = StyleSheet.create({
  hint: { width: '100%' },
});
