import { useState } from 'react';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { useLocalization } from '../../modules/localization/useLocalization';
import { useSettings } from '../../modules/settings/useSettings';
import { getDefaultScenario, getRandomScenario } from '../../modules/simulation/scenarioSelection';
import { EnvironmentChoice } from './setup/EnvironmentChoice';
import { ScenarioChoice } from './setup/ScenarioChoice';
import { useSpatialCapabilities } from './spatial/useSpatialCapabilities';
import { useIsShortScreen } from './useIsShortScreen';

export function PracticeSetupScreen({ navigation, route }) {
  const { mode, classCode = 'A' } = route.params;
  const isAssessment = mode === 'assessment';
  const { t } = useLocalization();
  const { settings } = useSettings();
  const { isWorldTrackingSupported } = useSpatialCapabilities();
  const isShortScreen = useIsShortScreen();
  const [scenario, setScenario] = useState(() => getDefaultScenario(classCode, 'incipient'));
  const [isScenarioRandom, setIsScenarioRandom] = useState(isAssessment);
  const [environment, setEnvironment] = useState('screen');
  const [isAimAssisted, setIsAimAssisted] = useState(settings.assistedAim && !isAssessment);

  function openRun() {
    // The second tap of a double tap arrives after this screen has been replaced.
    if (navigation.isFocused()) {
      const scenarioId = isScenarioRandom ? getRandomScenario(Math.random()).id : scenario.id;
      navigation.replace('PracticeRun', { mode, scenarioId, environment, isAimAssisted, isScenarioRandom });
    }
  }

  // Beside "Begin" it is seen without scrolling, but on a short screen it would leave the scenarios no room.
  const environmentChoice = isWorldTrackingSupported && (
    <EnvironmentChoice environment={environment} onChange={setEnvironment} />
  );

  return (
    <Screen
      header={<ScreenHeader title={t(`practice.modeTitles.${mode}`)} />}
      footer={
        <>
          {!isShortScreen && environmentChoice}
          <Button label={t('practice.setup.begin')} onPress={openRun} />
        </>
      }
    >
      <ScenarioChoice
        scenario={scenario}
        isRandom={isScenarioRandom}
        onScenarioChange={setScenario}
        onRandomChange={setIsScenarioRandom}
      />
      {isShortScreen && environmentChoice}
      {!isAssessment && (
        <ListCard>
          <SwitchRow
            title={t('practice.setup.assistedAim')}
            subtitle={t('practice.setup.assistedAimHint')}
            isOn={isAimAssisted}
            onChange={setIsAimAssisted}
          />
        </ListCard>
      )}
    </Screen>
  );
}
