import { StyleSheet, View } from 'react-native';
import { ClassSymbol } from '../../components/ClassSymbol';
import { ListCard } from '../../components/ListCard';
import { RatingMark } from '../../components/RatingMark';
import { colors, radii, spacing } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { agents, fireClasses, getAgent, getCompatibility, getRating } from '../../modules/catalog/catalog';
import { useLocalization } from '../../modules/localization/useLocalization';
import { tableCellStyle, TableRow } from './TableRow';

const MIN_LABEL_WIDTH = 72;

function CompatibilityCell({ compatibility, isSelected, onPress }) {
  const { t, localize } = useLocalization();
  const { agentId, classCode, reason, warning } = compatibility;
  const rating = getRating(compatibility);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={t(`learn.verdicts.${rating}`, { agentName: localize(getAgent(agentId).name), classCode })}
      accessibilityHint={[reason, warning]
        .filter(Boolean)
        .map((text) => localize(text))
        .join(' ')}
      onPress={onPress}
      style={[styles.cell, isSelected && styles.selected]}
    >
      <RatingMark rating={rating} hasWarning={warning !== null} />
    </Touchable>
  );
}

/** The table of agents by fire classes. `selection` and the argument of `onSelect` are compatibility records. */
export function CompatibilityTable({ selection, onSelect }) {
  const { t, localize } = useLocalization();
  // A narrow table takes the screen margins and short names, so that each row stays on one line.
  const isNarrow = useIsNarrowScreen();
  return (
    <ListCard style={isNarrow && styles.narrowTable} role="radiogroup" aria-label={t('learn.compare.heading')}>
      <TableRow minLabelWidth={MIN_LABEL_WIDTH}>
        {fireClasses.map(({ code }) => (
          <View key={code} style={tableCellStyle}>
            <ClassSymbol classCode={code} size={30} />
          </View>
        ))}
      </TableRow>
      {agents.map((agent) => (
        <TableRow
          key={agent.id}
          label={localize(isNarrow ? agent.shortName : agent.name)}
          minLabelWidth={MIN_LABEL_WIDTH}
        >
          {fireClasses.map(({ code }) => {
            const compatibility = getCompatibility(agent.id, code);
            return (
              <CompatibilityCell
                key={code}
                compatibility={compatibility}
                isSelected={compatibility === selection}
                onPress={() => onSelect(compatibility)}
              />
            );
          })}
        </TableRow>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  narrowTable: { marginHorizontal: -spacing.md },
  cell: { ...tableCellStyle, borderRadius: radii.small, borderWidth: 2, borderColor: 'transparent' },
  selected: { borderColor: colors.text, backgroundColor: colors.raisedSurface },
});
