import { StyleSheet, View } from 'react-native';
import { fireStills } from '../../../../assets/stills';
import { Card } from '../../../components/Card';
import { ClassSymbol } from '../../../components/ClassSymbol';
import { EmptyState } from '../../../components/EmptyState';
import { Gradient } from '../../../components/Gradient';
import { Picture } from '../../../components/Picture';
import { Text } from '../../../components/Text';
import { spacing } from '../../../components/theme';
import { fireClasses, getFireClass } from '../../../modules/catalog/catalog';
import { useLocalization } from '../../../modules/localization/useLocalization';
import { getDefaultScenario, getMatchingScenarios } from '../../../modules/simulation/scenarioSelection';
import { ChoiceGroup, ChoiceTile } from './ChoiceGroup';
import { LabeledTile } from './LabeledTile';

const SIZES = ['incipient', 'developing'];

function ClassBanner({ classCode }) {
  const { localize } = useLocalization();
  const { name, shortFuels } = getFireClass(classCode);
  return (
    <Card isPadded={false} style={styles.banner}>
      <Picture source={fireStills[classCode]} style={StyleSheet.absoluteFill} />
      <Gradient from="bottom" style={styles.bannerShade} />
      <View style={styles.bannerTexts}>
        <Text variant="title">{localize(name)}</Text>
        <Text variant="caption">{localize(shortFuels)}</Text>
      </View>
    </Card>
  );
}

function ScenarioPicker({ scenario, onChange }) {
  const { t, localize } = useLocalization();
  const { classCode, size } = scenario;
  return (
    <>
      <ClassBanner classCode={classCode} />
      <ChoiceGroup title={t('practice.setup.fireClass')}>
        {fireClasses.map(({ code }) => (
          <ChoiceTile
            key={code}
            label={t('common.className', { classCode: code })}
            isSelected={code === classCode}
            onPress={() => onChange(getDefaultScenario(code, size))}
            style={styles.classTile}
          >
            <ClassSymbol classCode={code} size={34} />
          </ChoiceTile>
        ))}
      </ChoiceGroup>
      <ChoiceGroup title={t('practice.setup.size')}>
        {SIZES.map((option) => (
          <LabeledTile
            key={option}
            label={t(`practice.setup.sizes.${option}`)}
            isSelected={option === size}
            onPress={() => onChange(getDefaultScenario(classCode, option))}
          />
        ))}
      </ChoiceGroup>
      <ChoiceGroup title={t('practice.setup.scenario')} isVertical>
        {getMatchingScenarios(classCode, size).map((option) => (
          <LabeledTile
            key={option.id}
            icon={option === scenario ? 'radio-button-fill' : 'circle'}
            label={localize(option.title)}
            isSelected={option === scenario}
            onPress={() => onChange(option)}
            style={styles.scenarioTile}
          />
        ))}
      </ChoiceGroup>
    </>
  );
}

/** Chooses between a random scenario and one that is picked by class, size and title. */
export function ScenarioChoice({ scenario, isRandom, onScenarioChange, onRandomChange }) {
  const { t } = useLocalization();
  return (
    <>
      <ChoiceGroup title={t('practice.setup.fire')}>
        <LabeledTile
          icon="fire"
          label={t('practice.setup.choose')}
          isSelected={!isRandom}
          onPress={() => onRandomChange(false)}
        />
        <LabeledTile
          icon="shuffle"
          label={t('practice.setup.surpriseMe')}
          isSelected={isRandom}
          onPress={() => onRandomChange(true)}
        />
      </ChoiceGroup>
      {isRandom ? (
        <Card>
          <EmptyState
            icon="question"
            title={t('practice.setup.surpriseTitle')}
            message={t('practice.setup.surpriseMessage')}
          />
        </Card>
      ) : (
        <ScenarioPicker scenario={scenario} onChange={onScenarioChange} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: 128, justifyContent: 'flex-end' },
  bannerShade: { top: 0, bottom: 0, left: 0, right: 0 },
  bannerTexts: { padding: spacing.md, paddingTop: 64 },
  classTile: { flexBasis: 0, paddingHorizontal: 0 },
  scenarioTile: { justifyContent: 'flex-start' },
});
