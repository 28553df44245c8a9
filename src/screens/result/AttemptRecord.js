import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../components/ListCard';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme';
import { findModel, findScenario } from '../../modules/catalog/catalog';
import { PRACTICE_MODES } from '../../modules/history/attemptFilters';
import { useLocalization } from '../../modules/localization/useLocalization';
import { formatSeconds } from './formatSeconds';

const ENVIRONMENTS = ['screen', 'spatial'];

function describeModel(modelId, { t, localize }) {
  if (!modelId) {
    return t('result.record.noExtinguisher');
  }
  const model = findModel(modelId);
  return model && t('result.record.model', { name: localize(model.name), capacity: localize(model.capacity) });
}

function describeFlag(flag, { trueText, falseText }) {
  if (typeof flag !== 'boolean') {
    return undefined;
  }
  return flag ? trueText : falseText;
}

/** Returns the text of each field of a practice attempt. It is undefined for a missing value or an unknown id. */
function describePractice(attempt, localization) {
  const { t, localize } = localization;
  const scenario = findScenario(attempt.scenarioId);
  return {
    mode: PRACTICE_MODES.includes(attempt.mode) ? t(`common.modes.${attempt.mode}`) : undefined,
    scenario: scenario && localize(scenario.title),
    fire: scenario && t(`result.record.fireSizes.${scenario.size}`, { classCode: scenario.classCode }),
    selection: describeFlag(attempt.isScenarioRandom, {
      trueText: t('result.record.random'),
      falseText: t('result.record.chosen'),
    }),
    environment: ENVIRONMENTS.includes(attempt.environment)
      ? t(`common.environments.${attempt.environment}`)
      : undefined,
    assistance: describeFlag(attempt.isAimAssisted, {
      trueText: t('result.record.on'),
      falseText: t('result.record.off'),
    }),
    extinguisher: describeModel(attempt.modelId, localization),
  };
}

/** When the attempt was made, and under which conditions. */
export function AttemptRecord({ attempt }) {
  const localization = useLocalization();
  const { t, formatDate, formatTime } = localization;
  const textByFieldId = {
    date: t('result.record.dateAndTime', { date: formatDate(attempt.startedAt), time: formatTime(attempt.startedAt) }),
    ...(attempt.type === 'practice' && describePractice(attempt, localization)),
    duration: formatSeconds(Math.round(attempt.durationSec), localization),
  };
  return (
    <ListCard>
      {Object.entries(textByFieldId).map(([fieldId, text]) => (
        <View key={fieldId} accessible style={styles.row}>
          <Text color="secondaryText" style={styles.name}>
            {t(`result.record.${fieldId}`)}
          </Text>
          <Text variant={text ? 'bodyStrong' : 'body'} style={styles.value}>
            {text ?? t('result.record.unknown')}
          </Text>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  name: { flexGrow: 1, maxWidth: '100%' },
  value: { maxWidth: '100%' },
});
