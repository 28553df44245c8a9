import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme';
import { useLocalization } from '../../modules/localization/useLocalization';
import { formatSeconds } from './formatSeconds';

/** The five factors, and the time taken to start unless `startDelaySec` is null. */
export function FactorGrid({ factors, startDelaySec }) {
  const localization = useLocalization();
  const { t, formatPercent } = localization;
  const valueByFactorId = {
    compat: formatPercent(factors.compat),
    aim: formatPercent(factors.aim),
    coverage: formatPercent(factors.coverage),
    timeSec: formatSeconds(factors.timeSec, localization),
    chargeLeft: formatPercent(factors.chargeLeft),
    ...(startDelaySec !== null && { startDelay: formatSeconds(startDelaySec, localization) }),
  };
  return (
    <Card isPadded={false} style={styles.grid}>
      {Object.entries(valueByFactorId).map(([factorId, value]) => {
        const name = t(`result.factors.${factorId}`);
        return (
          <View
            key={factorId}
            accessible
            role="img"
            aria-label={t('result.nameAndValue', { name, value })}
            style={styles.cell}
          >
            <Text variant="title">{value}</Text>
            <Text variant="caption" color="secondaryText" isCentered>
              {name}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    rowGap: spacing.lg,
    paddingVertical: spacing.lg,
  },
  cell: { minWidth: '32%', alignItems: 'center', paddingHorizontal: spacing.xs },
});
