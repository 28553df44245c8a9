import { Icon } from './Icon';

const ICON_BY_RATING = {
  rated: { name: 'check-circle-fill', color: 'success' },
  unrated: { name: 'minus-bold', color: 'secondaryText' },
  dangerous: { name: 'warning-fill', color: 'danger' },
};
const WARNING_ICON = { name: 'warning', color: 'warning' };

/**
 * The symbol for a `rating`. `hasWarning` marks an unrated agent whose compatibility record has a warning.
 * Screen readers skip it, so the text or control around it must state the rating.
 */
export function RatingMark({ rating, hasWarning = false, size }) {
  return <Icon {...(hasWarning ? WARNING_ICON : ICON_BY_RATING[rating])} size={size} />;
}
