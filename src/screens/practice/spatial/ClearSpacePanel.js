import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { useLocalization } from '../../../modules/localization/useLocalization';
import { ScreenSceneButton } from './ScreenSceneButton';
import { SetupPanel } from './SetupPanel';

export function ClearSpacePanel({ placement, dispatch, onFallbackToScreen }) {
  const { t } = useLocalization();
  return (
    <SetupPanel
      canCoverCenter
      stepNumber={1}
      icon="arrows-out"
      title={t('spatial.clearSpace.title')}
      message={t('spatial.clearSpace.message')}
      actions={
        <View>
          <Button
            label={t('spatial.clearSpace.confirm')}
            isDisabled={placement.step === 'releasingPreview'}
            onPress={() => dispatch({ type: 'spaceCleared' })}
          />
          <ScreenSceneButton variant="plain" isCompact onPress={onFallbackToScreen} />
        </View>
      }
    >
      <Callout tone="danger" message={t('common.noRealFire')} />
    </SetupPanel>
  );
}
