import { StyleSheet } from 'react-native';
import { Picture } from '../../../components/Picture';

/** Fills its parent with a decoded `picture`. */
export function ScenePicture({ picture }) {
  return <Picture source={picture.source} contentFit="fill" allowDownscaling={false} style={StyleSheet.absoluteFill} />;
}
