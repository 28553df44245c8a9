import { useState } from 'react';
import { useAnimatedReaction, useDerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Button } from '../../../components/Button';
import { IconText } from '../../../components/IconText';
import { useLocalization } from '../../../modules/localization/useLocalization';
import {
  formatDistance,
  getDistanceStatus,
  getFireDistanceMeters,
  getTargetDistanceMeters,
} from '../../../modules/spatial/distanceGuidance';
import { DistanceGauge } from './DistanceGauge';
import { SetupPanel } from './SetupPanel';

/** Returns 'tooClose', 'inRange' or 'tooFar'. A pose causes a render only when it changes that status. */
function useDistanceStatus(distanceMeters, targetDistanceMeters) {
  const [distanceStatus, setDistanceStatus] = useState('tooFar');
  useAnimatedReaction(
    () => getDistanceStatus(distanceMeters.get(), targetDistanceMeters, distanceStatus),
    (currentStatus) => {
      if (currentStatus !== distanceStatus) {
        scheduleOnRN(setDistanceStatus, currentStatus);
      }
    },
  );
  return distanceStatus;
}

/** Guides the learner to the starting distance. A small room may not allow it, so the run can start from anywhere. */
export function DistancePanel({ model, cameraPose, hasHandTracking, notice, onStart }) {
  const { t } = useLocalization();
  const targetDistanceMeters = getTargetDistanceMeters(model);
  const distanceMeters = useDerivedValue(() => getFireDistanceMeters(cameraPose.get()));
  const distanceStatus = useDistanceStatus(distanceMeters, targetDistanceMeters);
  const isInRange = distanceStatus === 'inRange';

  return (
    <SetupPanel
      stepNumber={3}
      icon={isInRange ? 'check-circle-fill' : 'footprints'}
      tone={isInRange ? 'success' : 'accent'}
      title={t(`spatial.distance.${distanceStatus}.title`)}
      message={t(`spatial.distance.${distanceStatus}.message`, formatDistance(targetDistanceMeters))}
      notice={notice}
      actions={
        <Button
          label={t(isInRange ? 'spatial.distance.start' : 'spatial.distance.startAnyway')}
          variant={isInRange ? 'primary' : 'secondary'}
          onPress={onStart}
        />
      }
    >
      <DistanceGauge distanceMeters={distanceMeters} targetDistanceMeters={targetDistanceMeters} />
      {hasHandTracking && (
        <IconText icon="hand" variant="caption" color="secondaryText">
          {t('spatial.distance.handHint')}
        </IconText>
      )}
    </SetupPanel>
  );
}
