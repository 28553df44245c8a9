import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { thumbnails } from '../../../../assets/extinguishers';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ClassSymbolRow } from '../../../components/ClassSymbolRow';
import { CompatibilityNote } from '../../../components/CompatibilityNote';
import { Picture } from '../../../components/Picture';
import { Text } from '../../../components/Text';
import { colors, spacing } from '../../../components/theme';
import { getAgent, getCompatibility, getFireClass, getModel, getRating } from '../../../modules/catalog/catalog';
import { useLocalization } from '../../../modules/localization/useLocalization';
import { useIsShortScreen } from '../useIsShortScreen';
import { CueList } from './CueList';
import { StepPanel } from './StepPanel';

/** Shows what a real label shows: the agent and its class symbols. */
function ModelOption({ model, classCode, onPress }) {
  const { t, localize } = useLocalization();
  const isShortScreen = useIsShortScreen();
  const agent = getAgent(model.agentId);
  const { warning } = getCompatibility(agent.id, classCode);
  const label = t('practice.choice.modelLabel', { name: localize(agent.name), classes: agent.classes.join(', ') });
  return (
    <Card label={warning ? `${label} ${localize(warning)}` : label} onPress={onPress} style={styles.card}>
      <Picture
        source={thumbnails[model.id]}
        contentFit="contain"
        style={[styles.thumbnail, isShortScreen && styles.shortThumbnail]}
      />
      <ClassSymbolRow fireClasses={agent.classes.map(getFireClass)} size={22} />
      <Text variant="captionStrong" isCentered maxFontSizeMultiplier={1.3}>
        {localize(agent.name)}
      </Text>
    </Card>
  );
}

/** The warning of `model` on this class, where it has one. Its card's label already says it to a screen reader. */
function ModelWarning({ model, classCode }) {
  const { t, localize } = useLocalization();
  const { warning } = getCompatibility(model.agentId, classCode);
  return (
    warning && (
      <Text aria-hidden variant="caption" color="warning" maxFontSizeMultiplier={1.3}>
        {t('practice.choice.modelWarning', {
          name: localize(getAgent(model.agentId).shortName),
          warning: localize(warning),
        })}
      </Text>
    )
  );
}

function ChoiceFeedback({ model, classCode, onConfirm, onChooseAgain }) {
  const { t } = useLocalization();
  const isRated = getRating(getCompatibility(model.agentId, classCode)) === 'rated';
  const actions = isRated ? (
    <Button label={t('common.continue')} onPress={onConfirm} />
  ) : (
    <>
      <Button label={t('practice.choice.chooseAgain')} onPress={onChooseAgain} />
      <Button variant="secondary" label={t('practice.choice.seeWhatHappens')} onPress={onConfirm} />
    </>
  );
  return (
    <StepPanel
      overline={t('practice.choice.overline')}
      title={t(isRated ? 'practice.choice.ratedTitle' : 'practice.choice.wrongTitle')}
      actions={actions}
    >
      <CompatibilityNote agentId={model.agentId} classCode={classCode} />
    </StepPanel>
  );
}

export function ExtinguisherStep({ scenario, isGuided, onChooseModel }) {
  const { t, localize } = useLocalization();
  const [reviewedModel, setReviewedModel] = useState(null);
  if (reviewedModel !== null) {
    return (
      <ChoiceFeedback
        model={reviewedModel}
        classCode={scenario.classCode}
        onConfirm={() => onChooseModel(reviewedModel)}
        onChooseAgain={() => setReviewedModel(null)}
      />
    );
  }

  const selectModel = isGuided ? setReviewedModel : onChooseModel;
  const cue = scenario.briefing
    ? { icon: 'info', text: localize(scenario.briefing) }
    : { icon: 'fire', text: localize(scenario.fireDescription) };
  const offeredModels = scenario.offeredModels.map(getModel);
  const actions = (
    <>
      <View style={styles.row}>
        {offeredModels.map((model) => (
          <ModelOption key={model.id} model={model} classCode={scenario.classCode} onPress={() => selectModel(model)} />
        ))}
      </View>
      {offeredModels.map((model) => (
        <ModelWarning key={model.id} model={model} classCode={scenario.classCode} />
      ))}
    </>
  );
  return (
    <StepPanel overline={t('practice.choice.overline')} title={t('practice.choice.question')} actions={actions}>
      <CueList cues={[cue]} />
    </StepPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  card: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    backgroundColor: colors.raisedSurface,
  },
  shortThumbnail: { aspectRatio: 1.5 },
  thumbnail: { width: '100%', maxHeight: 190, aspectRatio: 0.85 },
});
