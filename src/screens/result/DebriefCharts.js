import { StyleSheet, View } from 'react-native';
import { spacing } from '../../components/theme';
import { AimChart } from './AimChart';
import { IntensityChart } from './IntensityChart';

export function DebriefCharts({ debriefTrace, startIntensity }) {
  return (
    <View style={styles.row}>
      <AimChart debriefTrace={debriefTrace} startIntensity={startIntensity} />
      <IntensityChart debriefTrace={debriefTrace} startIntensity={startIntensity} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
