import { StyleSheet } from 'react-native';
import { Gradient } from '../../components/Gradient';
import { getScoreTone } from '../../modules/scoring/attemptStatus';

export function OutcomeGlow({ attempt }) {
  return <Gradient from="radial" color={getScoreTone(attempt)} style={styles.glow} />;
}

const styles = StyleSheet.create({
  glow: { top: -300, left: '-30%', width: '160%', height: 600, opacity: 0.3 },
});
