import { StyleSheet, View } from 'react-native';
import { stepPictures } from '../../assets/extinguishers';
import { useLocalization } from '../modules/localization/useLocalization';
import { Callout } from './Callout';
import { Card } from './Card';
import { Heading } from './Heading';
import { NumberedList } from './NumberedList';
import { Picture } from './Picture';
import { Section } from './Section';
import { Text } from './Text';
import { colors, radii, spacing } from './theme';

// The acronym keeps its English letters in every language.
const PASS_STEPS = [
  { stepId: 'pull', letter: 'P' },
  { stepId: 'aim', letter: 'A' },
  { stepId: 'squeeze', letter: 'S' },
  { stepId: 'sweep', letter: 'S' },
];
const LETTER_BADGE_SIZE = 40;

function PassStepCard({ stepId, letter }) {
  const { t } = useLocalization();
  return (
    <Card isPadded={false} style={styles.card}>
      <Picture source={stepPictures[stepId]} style={styles.picture} />
      <View style={styles.caption}>
        <View aria-hidden style={styles.letterBadge}>
          <Text variant="title" color="onAccent" maxFontSizeMultiplier={1.2}>
            {letter}
          </Text>
        </View>
        <View style={styles.texts}>
          <Heading>{t(`equipment.steps.${stepId}.title`)}</Heading>
          <Text color="secondaryText">{t(`equipment.steps.${stepId}.body`)}</Text>
        </View>
      </View>
    </Card>
  );
}

function PassSteps() {
  return (
    <View style={styles.grid}>
      {PASS_STEPS.map((step) => (
        <PassStepCard key={step.stepId} {...step} />
      ))}
    </View>
  );
}

/** The four PASS steps. With an `agent`, its specialist steps follow them, or replace them where PASS does not apply. */
export function ProcedureSteps({ agent }) {
  const { t, localize } = useLocalization();
  if (!agent || agent.specialistSteps.length === 0) {
    return <PassSteps />;
  }
  const messageKey = agent.passApplies ? 'passIsNotEnough' : 'passDoesNotApply';
  return (
    <>
      <Callout
        tone="warning"
        title={t(`equipment.procedure.${messageKey}.title`)}
        message={t(`equipment.procedure.${messageKey}.body`)}
      />
      {agent.passApplies && <PassSteps />}
      <Section title={t('equipment.procedure.specialistSteps')}>
        <NumberedList steps={agent.specialistSteps.map((step) => ({ body: localize(step) }))} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: { flexGrow: 1, flexBasis: 260 },
  picture: { width: '100%', aspectRatio: 4 / 3 },
  caption: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  letterBadge: {
    width: LETTER_BADGE_SIZE,
    height: LETTER_BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    backgroundColor: colors.accent,
  },
  texts: { flex: 1, gap: spacing.xs },
});
