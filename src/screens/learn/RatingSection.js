import { ListCard } from '../../components/ListCard';
import { RatingMark } from '../../components/RatingMark';
import { Section } from '../../components/Section';

/** A list of the rows in `children` under the symbol for `rating`. Renders nothing if there are no rows. */
export function RatingSection({ rating, title, children }) {
  if (children.length === 0) {
    return null;
  }
  return (
    <Section leading={<RatingMark rating={rating} size={24} />} title={title}>
      <ListCard role="group" aria-label={title}>
        {children}
      </ListCard>
    </Section>
  );
}
