import { useNavigation } from '@react-navigation/native';
import { ClassSymbol } from '../../components/ClassSymbol';
import { ListRow } from '../../components/ListRow';
import { useLocalization } from '../../modules/localization/useLocalization';
import { RatedAgentNames } from './RatedAgentNames';

export function FireClassRow({ fireClass }) {
  const { localize } = useLocalization();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<ClassSymbol classCode={fireClass.code} size={44} />}
      title={localize(fireClass.name)}
      subtitle={localize(fireClass.shortFuels)}
      onPress={() => navigation.navigate('FireClassDetail', { classCode: fireClass.code })}
    >
      <RatedAgentNames classCode={fireClass.code} />
    </ListRow>
  );
}
