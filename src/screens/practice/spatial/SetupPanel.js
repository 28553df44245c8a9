import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Callout } from '../../../components/Callout';
import { Heading } from '../../../components/Heading';
import { Icon } from '../../../components/Icon';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { colors, contentColumn, radii, spacing } from '../../../components/theme';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useLocalization } from '../../../modules/localization/useLocalization';

const STEP_COUNT = 3;

/**
 * The frame of a set-up step over the live view: the header, and a panel at the bottom with the instruction,
 * `children` and `actions`. A `notice` appears under the header. Touches between the two reach the view underneath.
 */
export function SetupPanel({
  stepNumber,
  icon,
  tone = 'accent',
  title,
  message,
  notice,
  actions,
  canCoverCenter = false,
  children,
}) {
  const { t } = useLocalization();
  const insets = useSafeAreaInsets();

  // The instruction changes as the learner moves, with no change of focus.
  const announcement = notice ?? `${title}. ${message}`;
  useAnnouncement(announcement);

  return (
    <View style={styles.overlay}>
      <ScreenHeader hasCloseIcon>
        <View style={styles.stepPill}>
          <Text variant="captionStrong" maxFontSizeMultiplier={1.4}>
            {t('spatial.stepCount', { stepNumber, stepCount: STEP_COUNT })}
          </Text>
        </View>
      </ScreenHeader>
      <View style={styles.noticeArea}>{notice && <Callout role="alert" tone="warning" message={notice} />}</View>
      <View
        style={[styles.panel, !canCoverCenter && styles.belowCenter, { paddingBottom: insets.bottom + spacing.md }]}
      >
        <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <View style={styles.instruction}>
            <View style={styles.titleRow}>
              <Icon name={icon} color={tone} size={26} />
              <Heading style={styles.title}>{title}</Heading>
            </View>
            <Text color="secondaryText">{message}</Text>
          </View>
          {children}
        </ScrollView>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, pointerEvents: 'box-none' },
  noticeArea: { ...contentColumn, flexGrow: 1, paddingHorizontal: spacing.screen, pointerEvents: 'none' },
  stepPill: {
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.raisedSurface,
  },
  panel: {
    ...contentColumn,
    flexShrink: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  // With large text the instruction scrolls, so that the center mark and the fire stay visible.
  belowCenter: { maxHeight: '49%' },
  content: { gap: spacing.md },
  instruction: { gap: spacing.xs },
  titleRow: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
});
