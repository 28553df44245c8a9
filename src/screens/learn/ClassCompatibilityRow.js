import { useNavigation } from '@react-navigation/native';
import { ClassSymbol } from '../../components/ClassSymbol';
import { CompatibilityReason } from '../../components/CompatibilityReason';
import { ListRow } from '../../components/ListRow';
import { getCompatibility } from '../../modules/catalog/catalog';
import { useLocalization } from '../../modules/localization/useLocalization';

/** A link to a fire class that says what `agentId` does on it. */
export function ClassCompatibilityRow({ agentId, fireClass }) {
  const { localize } = useLocalization();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<ClassSymbol classCode={fireClass.code} size={36} />}
      title={localize(fireClass.name)}
      onPress={() => navigation.navigate('FireClassDetail', { classCode: fireClass.code })}
    >
      <CompatibilityReason isCompact compatibility={getCompatibility(agentId, fireClass.code)} />
    </ListRow>
  );
}
