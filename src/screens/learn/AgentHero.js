import { StyleSheet, View } from 'react-native';
import { AgentThumbnail } from '../../components/AgentThumbnail';
import { ClassSymbolRow } from '../../components/ClassSymbolRow';
import { Gradient } from '../../components/Gradient';
import { spacing } from '../../components/theme';
import { getFireClassesByRating } from '../../modules/catalog/catalog';

/** The agent's extinguisher beside the symbols of the classes that it is rated for. */
export function AgentHero({ agentId }) {
  return (
    <View aria-hidden style={styles.hero}>
      <Gradient from="radial" color="accent" style={styles.glow} />
      <AgentThumbnail agentId={agentId} height={190} />
      <ClassSymbolRow fireClasses={getFireClassesByRating(agentId, 'rated')} size={48} style={styles.symbols} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  glow: { left: 0, right: 0, top: -spacing.lg, bottom: -spacing.lg, opacity: 0.3 },
  symbols: { flexDirection: 'column', flexWrap: 'nowrap', gap: spacing.sm },
});
