import { StyleSheet, View } from 'react-native';
import { thumbnails } from '../../../assets/extinguishers';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Gradient } from '../../components/Gradient';
import { Heading } from '../../components/Heading';
import { IconText } from '../../components/IconText';
import { LanguageChoice } from '../../components/LanguageChoice';
import { Picture } from '../../components/Picture';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme';
import { useLocalization } from '../../modules/localization/useLocalization';
import { useSettings } from '../../modules/settings/useSettings';
import { useServices } from '../../services/ServicesContext';

const ICON_BY_STATEMENT = { alarmFirst: 'siren', conditions: 'door', noCertification: 'info', regional: 'globe' };

function Hero() {
  const { t } = useLocalization();
  return (
    <View style={styles.hero}>
      <Gradient from="radial" color="accent" style={styles.glow} />
      <View style={styles.heroTexts}>
        <Text variant="overline" color="accentText">
          {t('common.appName')}
        </Text>
        <Heading variant="display" maxFontSizeMultiplier={1.3}>
          {t('onboarding.title')}
        </Heading>
      </View>
      <Picture source={thumbnails.abc10lb} contentFit="contain" style={styles.heroPicture} />
    </View>
  );
}

function SafetyStatements() {
  const { t } = useLocalization();
  return (
    <>
      <Callout tone="danger" title={t('common.noRealFire')} />
      {Object.entries(ICON_BY_STATEMENT).map(([statement, icon]) => (
        <IconText key={statement} icon={icon}>
          {t(`onboarding.statements.${statement}`)}
        </IconText>
      ))}
    </>
  );
}

/** The first launch. Its button is the last item of the scrolling content, so it comes after every statement. */
export function SafetyNoticeScreen() {
  const { t } = useLocalization();
  const { system } = useServices();
  const { updateSettings } = useSettings();
  const acknowledgeNotice = () => updateSettings({ safetyAcknowledgedAt: system.getCurrentDate().toISOString() });
  return (
    <Screen hasTopInset contentStyle={styles.content}>
      <Hero />
      <LanguageChoice />
      <SafetyStatements />
      <Button label={t('onboarding.acknowledge')} onPress={acknowledgeNotice} />
    </Screen>
  );
}

export function SafetyNoticeReviewScreen() {
  const { t } = useLocalization();
  return (
    <Screen header={<ScreenHeader title={t('onboarding.reviewTitle')} />}>
      <Hero />
      <SafetyStatements />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.md },
  hero: { flexGrow: 1, minHeight: 150, maxHeight: 320, flexDirection: 'row' },
  glow: { top: '-8%', bottom: '-30%', left: '20%', right: '-25%', opacity: 0.3 },
  heroTexts: { flex: 1, justifyContent: 'center', gap: spacing.xs },
  heroPicture: { width: '48%' },
});
