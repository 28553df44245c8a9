import { StyleSheet } from 'react-native';
import { fireStills } from '../../../../assets/stills';
import { AgentThumbnail } from '../../../components/AgentThumbnail';
import { Picture } from '../../../components/Picture';
import { PictureCard, PicturePair } from './PicturePair';

export function ClassAgentPair({ section }) {
  const [classItem, agentItem] = section.items;
  return (
    <PicturePair>
      <PictureCard item={classItem}>
        <Picture source={fireStills.A} style={StyleSheet.absoluteFill} />
      </PictureCard>
      <PictureCard item={agentItem}>
        <AgentThumbnail agentId="water" height={144} />
      </PictureCard>
    </PicturePair>
  );
}
