import { icons } from '../../assets/interface';
import { Picture } from './Picture';
import { colors } from './theme';

/** `name` is an entry of tools/assets/interface/iconNames.json and `color` a key of `colors`. */
export function Icon({ name, size = 22, color = 'text' }) {
  if (!(name in icons)) {
    throw new Error(`Unknown icon name "${name}"; expected an entry of iconNames.json`);
  }
  return (
    <Picture
      source={icons[name]}
      tintColor={colors[color]}
      cachePolicy="memory"
      style={{ width: size, height: size }}
    />
  );
}
