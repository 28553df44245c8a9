import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { fireClasses } from '../../../modules/catalog/catalog';
import { useLocalization } from '../../../modules/localization/useLocalization';
import { FireClassPicture } from '../FireClassPicture';
import { RatedAgentNames } from '../RatedAgentNames';

export function FireClassGallery() {
  const { localize } = useLocalization();
  const navigation = useNavigation();
  return fireClasses.map(({ code, name, shortFuels }) => (
    <Card key={code} isPadded={false} onPress={() => navigation.navigate('FireClassDetail', { classCode: code })}>
      <FireClassPicture classCode={code} aspectRatio={2.1} />
      <ListRow
        title={localize(name)}
        titleVariant="title"
        subtitle={localize(shortFuels)}
        trailing={<Icon name="caret-right" size={16} color="secondaryText" />}
      >
        <RatedAgentNames classCode={code} />
      </ListRow>
    </Card>
  ));
}
