import { StyleSheet } from 'react-native';
import { exitPictures } from '../../../../assets/rooms';
import { Picture } from '../../../components/Picture';
import { PictureCard, PicturePair } from './PicturePair';

const TITLE_COLOR_BY_PICTURE_ID = { clear: 'success', blocked: 'danger' };

export function ExitComparison({ section }) {
  return (
    <PicturePair>
      {section.items.map((item) => (
        <PictureCard key={item.pictureId} item={item} titleColor={TITLE_COLOR_BY_PICTURE_ID[item.pictureId]}>
          <Picture source={exitPictures[item.pictureId]} style={StyleSheet.absoluteFill} />
        </PictureCard>
      ))}
    </PicturePair>
  );
}
