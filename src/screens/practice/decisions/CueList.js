import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { useIsShortScreen } from '../useIsShortScreen';

/** What the learner knows, as `{ icon, text }` rows. All icons have one color, so none hints at an answer. */
export function CueList({ cues }) {
  const isShortScreen = useIsShortScreen();
  return (
    <ListCard>
      {cues.map(({ icon, text }) => (
        <ListRow
          key={icon}
          leading={<Icon name={icon} color="secondaryText" />}
          title={text}
          titleVariant={isShortScreen ? 'caption' : 'body'}
          style={isShortScreen ? styles.compactRow : styles.row}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  compactRow: { minHeight: 0, paddingVertical: 6 },
  row: { paddingVertical: 10 },
});
