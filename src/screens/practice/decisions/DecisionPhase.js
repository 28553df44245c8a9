import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { exitPictures } from '../../../../assets/rooms';
import { Gradient } from '../../../components/Gradient';
import { Picture } from '../../../components/Picture';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useLocalization } from '../../../modules/localization/useLocalization';
import { AlarmStep, ExitStep, ResponseStep } from './DecisionSteps';
import { ExtinguisherStep } from './ExtinguisherStep';

const STEP_COMPONENTS = [AlarmStep, ExitStep, ResponseStep, ExtinguisherStep];

/**
 * The three decisions and the extinguisher choice, over the scene. It finishes with `onEnd(decisions)` where no
 * simulation follows, and otherwise with `onIntervene({ decisions, model })`.
 */
export function DecisionPhase({ mode, scenario, onPanelHeightChange, onEnd, onIntervene }) {
  const { t } = useLocalization();
  const [stepIndex, setStepIndex] = useState(0);
  const [decisions, setDecisions] = useState({ alarm: null, exitChecked: null, intervened: null });
  const Step = STEP_COMPONENTS[stepIndex];
  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={styles.uncoveredArea}>
        {Step === ExitStep && decisions.exitChecked && (
          <Picture
            source={scenario.exitBlocked ? exitPictures.blocked : exitPictures.clear}
            label={t('practice.decisions.exitPicture')}
            transition={200}
            style={StyleSheet.absoluteFill}
          />
        )}
        <Gradient from="top" style={styles.topShade} />
        <Gradient from="bottom" style={styles.bottomShade} />
        <ScreenHeader hasCloseIcon title={t(`practice.modeTitles.${mode}`)} />
      </View>
      <View style={styles.panel} onLayout={({ nativeEvent }) => onPanelHeightChange(nativeEvent.layout.height)}>
        <Step
          scenario={scenario}
          isGuided={mode === 'guided'}
          decisions={decisions}
          onAnswer={(answer) => setDecisions({ ...decisions, ...answer })}
          onNext={() => setStepIndex(stepIndex + 1)}
          onEnd={(answer) => onEnd({ ...decisions, ...answer })}
          onChooseModel={(model) => onIntervene({ decisions, model })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  uncoveredArea: { flex: 1 },
  topShade: { top: 0, left: 0, right: 0, height: 170, maxHeight: '60%' },
  bottomShade: { bottom: -1, left: 0, right: 0, height: 56 },
  panel: { maxHeight: '72%' },
});
