import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withDelay, withTiming } from 'react-native-reanimated';
import { heldValve } from '../../../../assets/extinguishers';
import { Icon } from '../../../components/Icon';
import { Picture } from '../../../components/Picture';
import { colors, radii, spacing } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { useLocalization } from '../../../modules/localization/useLocalization';
import { HudText } from './HudText';
import { SecondFingerTap } from './SecondFingerTap';
import { useRunSnapshot } from './useRunSnapshot';

const PIN_TRAVEL = 44;
const PIN_SLIDE_MS = 450;

const selectIsPinPulled = (snapshot) => snapshot.isPinPulled;

/** A button that shows the valve. When it is pressed the pin slides out, and the button fades to the aiming hint. */
export function PinControl({ controller, isEnabled }) {
  const { t } = useLocalization();
  const isPinPulled = useRunSnapshot(controller, selectIsPinPulled);
  const pinStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isPinPulled ? PIN_TRAVEL : 0, { duration: PIN_SLIDE_MS }) }],
  }));
  const buttonStyle = useAnimatedStyle(() => ({ opacity: withDelay(PIN_SLIDE_MS, withTiming(isPinPulled ? 0 : 1)) }));
  return (
    <View style={[styles.slot, isPinPulled && styles.inert]}>
      <View aria-hidden style={styles.aimHint}>
        <Icon name="hand-swipe-right" size={26} />
        <HudText isCentered>{t('practice.controls.dragToAim')}</HudText>
      </View>
      <Animated.View aria-hidden={isPinPulled} style={[styles.surface, buttonStyle]}>
        <SecondFingerTap testId="pull-tap" onTap={controller.pullPin}>
          <Touchable
            label={t('practice.controls.pull')}
            disabled={!isEnabled || isPinPulled}
            onPress={controller.pullPin}
            style={styles.button}
          >
            <View style={styles.valve}>
              <Animated.View style={[StyleSheet.absoluteFill, pinStyle]}>
                <Picture source={heldValve.pin} style={StyleSheet.absoluteFill} />
              </Animated.View>
              <Picture source={heldValve.body} style={StyleSheet.absoluteFill} />
            </View>
            <View style={styles.label}>
              <HudText color="background" isCentered maxFontSizeMultiplier={1.1}>
                {t('practice.controls.pull')}
              </HudText>
            </View>
          </Touchable>
        </SecondFingerTap>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, maxWidth: 132 },
  inert: { pointerEvents: 'none' },
  aimHint: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', padding: spacing.xs },
  surface: { borderRadius: radii.card, backgroundColor: colors.raisedSurface, overflow: 'hidden' },
  button: { alignItems: 'center', backgroundColor: colors.raisedSurface },
  valve: { width: '80%', aspectRatio: 1 },
  label: { alignSelf: 'stretch', padding: spacing.xs, paddingBottom: 6, backgroundColor: colors.text },
});
