import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { stepPictures } from '../../../assets/extinguishers';
import { exitPictures } from '../../../assets/rooms';
import { fireStills } from '../../../assets/stills';
import { Card } from '../../components/Card';
import { ClassSymbolRow } from '../../components/ClassSymbolRow';
import { Picture } from '../../components/Picture';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../components/theme';
import { fireClasses } from '../../modules/catalog/catalog';
import { useLocalization } from '../../modules/localization/useLocalization';
import { BEGINNER_STEPS } from './beginnerPath';

const PICTURE_BY_STEP_ID = { whenToGetOut: exitPictures.clear, pass: stepPictures.pull, guidedRun: fireStills.A };

function StepTile({ step, stepNumber }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const title = t(`learn.startHere.steps.${step.id}`);
  return (
    <Card
      isPadded={false}
      label={t('learn.startHere.stepLabel', { stepNumber, title })}
      onPress={() => navigation.navigate(step.routeName, step.params)}
      style={styles.tile}
    >
      <View style={styles.picture}>
        {step.id === 'fireClasses' ? (
          <ClassSymbolRow fireClasses={fireClasses} size={32} style={styles.symbols} />
        ) : (
          <Picture source={PICTURE_BY_STEP_ID[step.id]} style={StyleSheet.absoluteFill} />
        )}
      </View>
      <View style={styles.caption}>
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.5} color="accentText">
          {stepNumber}
        </Text>
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.5} style={styles.title}>
          {title}
        </Text>
      </View>
    </Card>
  );
}

export function StartHereGrid() {
  return (
    <View style={styles.grid}>
      {BEGINNER_STEPS.map((step, stepIndex) => (
        <StepTile key={step.id} step={step} stepNumber={stepIndex + 1} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, flexBasis: '40%' },
  picture: { height: 92, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.raisedSurface },
  symbols: { width: 112, justifyContent: 'center' },
  caption: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  title: { flex: 1 },
});
