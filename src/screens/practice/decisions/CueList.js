import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';

/** What the learner knows, as `{ icon, text }` rows. All icons have one color, so none hints at an answer. */
export function CueList({ cues }) {
  return (
    <ListCard>
      {cues.map(({ icon, text }) => (
        <ListRow
          key={icon}
          leading={<Icon name={icon} color="secondaryText" />}
          title={text}
          titleVariant="body"
          style={styles.row}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
});
