import { Image } from 'expo-image';

/** An image that screen readers skip, unless it has a `label`. */
export function Picture({ label = '', ...imageProps }) {
  return <Image accessible={label !== ''} accessibilityLabel={label} draggable={false} {...imageProps} />;
}
