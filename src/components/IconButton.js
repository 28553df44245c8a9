import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { colors, radii, sizes } from './theme';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, style, ...touchableProps }) {
  return (
    <Touchable label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.raisedSurface,
  },
});
