import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { ChoiceTile } from './ChoiceGroup';

export function LabeledTile({ label, icon, isSelected, style, onPress }) {
  return (
    <ChoiceTile label={label} isSelected={isSelected} onPress={onPress} style={[styles.tile, style]}>
      {icon && <Icon name={icon} size={20} color={isSelected ? 'accent' : 'secondaryText'} />}
      <Text variant="bodyStrong" style={styles.label}>
        {label}
      </Text>
    </ChoiceTile>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: '40%', maxWidth: '100%' },
  label: { flexShrink: 1 },
});
