import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AgentThumbnail } from '../../components/AgentThumbnail';
import { ClassSymbolRow } from '../../components/ClassSymbolRow';
import { ListRow } from '../../components/ListRow';
import { spacing } from '../../components/theme';
import { getFireClassesByRating } from '../../modules/catalog/catalog';
import { useLocalization } from '../../modules/localization/useLocalization';

/** A link to an agent. `children` replace the symbols of its classes. */
export function AgentRow({ agent, children }) {
  const { localize } = useLocalization();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<AgentThumbnail agentId={agent.id} />}
      title={localize(agent.name)}
      onPress={() => navigation.navigate('AgentDetail', { agentId: agent.id })}
    >
      {children ?? (
        <ClassSymbolRow fireClasses={getFireClassesByRating(agent.id, 'rated')} size={24} style={styles.symbols} />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  symbols: { marginTop: spacing.xs },
});
