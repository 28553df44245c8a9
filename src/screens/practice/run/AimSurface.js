import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useLocalization } from '../../../modules/localization/useLocalization';
import { getActivationProps } from './getActivationProps';
import { FLAMES_AIM_POINT } from './useAim';

/** Invisible actions that replace dragging for a screen reader. They offer the wrong aim too, as a drag does. */
function AimActions({ aim }) {
  const { t } = useLocalization();
  const [isSweeping, setIsSweeping] = useState(false);

  useEffect(() => {
    if (isSweeping) {
      aim.startSweep();
      return aim.stopSweep;
    }
  }, [aim, isSweeping]);

  function aimAtHeight(y, announcement) {
    if (isSweeping) {
      aim.setAimHeight(y);
    } else {
      aim.setAimPoint({ x: 0, y });
    }
    AccessibilityInfo.announceForAccessibility(announcement);
  }

  const aimAtFlames = () => aimAtHeight(FLAMES_AIM_POINT.y, t('practice.spoken.aimingAtFlames'));
  const aimAtBase = () => aimAtHeight(0, t('practice.spoken.aimingAtBase'));
  const sweepLabel = t(isSweeping ? 'practice.controls.stopSweep' : 'practice.controls.startSweep');
  return (
    <View style={styles.actions}>
      <View style={styles.action} {...getActivationProps(t('practice.controls.aimAtFlames'), aimAtFlames)} />
      <View style={styles.action} {...getActivationProps(t('practice.controls.aimAtBase'), aimAtBase)} />
      <View style={styles.action} {...getActivationProps(sweepLabel, () => setIsSweeping(!isSweeping))} />
    </View>
  );
}

/** Takes aiming drags anywhere on the screen that no control covers. */
export function AimSurface({ gesture, aim, isEnabled }) {
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {isEnabled && <AimActions aim={aim} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  actions: { position: 'absolute', top: '32%', bottom: '32%', left: '20%', right: '20%' },
  action: { flex: 1 },
});
