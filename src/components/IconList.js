import { Card } from './Card';
import { IconText } from './IconText';

/** A card of `lines`, each after the same icon. */
export function IconList({ icon, iconColor, lines }) {
  return (
    <Card>
      {lines.map((line) => (
        <IconText key={line} icon={icon} iconColor={iconColor}>
          {line}
        </IconText>
      ))}
    </Card>
  );
}
