import { Text } from './Text';

export function Heading({ variant = 'title', ...textProps }) {
  return <Text role="heading" variant={variant} {...textProps} />;
}
