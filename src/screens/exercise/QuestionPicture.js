import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { fireStills } from '../../../assets/stills';
import { Card } from '../../components/Card';
import { Gradient } from '../../components/Gradient';
import { Icon } from '../../components/Icon';
import { Picture } from '../../components/Picture';
import { colors, radii, spacing } from '../../components/theme';
import { getLocation } from '../../modules/catalog/catalog';

// On a shorter screen the picture would push the options out of view.
const MIN_SCREEN_HEIGHT = 640;
const PICTURE_HEIGHT_RATIO = 0.21;

function LocationEmblem({ iconName, size }) {
  return (
    <>
      <Gradient from="radial" color="accent" style={styles.glow} />
      <View>
        <Icon name={iconName} size={size} />
        <View style={styles.pin}>
          <Icon name="map-pin" color="accent" size={size / 3} />
        </View>
      </View>
    </>
  );
}

/** The rendered room if it depicts what `question` describes, or else the icon of the question's location. */
export function QuestionPicture({ question }) {
  const screenHeight = useSafeAreaFrame().height;
  if (screenHeight < MIN_SCREEN_HEIGHT) {
    return null;
  }
  const pictureHeight = screenHeight * PICTURE_HEIGHT_RATIO;
  return (
    <Card isPadded={false} style={[styles.picture, { height: pictureHeight }]}>
      {question.matchesStill ? (
        <Picture source={fireStills[question.classCode]} contentPosition="bottom" style={StyleSheet.absoluteFill} />
      ) : (
        <LocationEmblem iconName={getLocation(question.locationId).iconName} size={pictureHeight / 2} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', justifyContent: 'center' },
  glow: { left: '-10%', right: '-10%', top: '5%', bottom: '-115%', opacity: 0.55 },
  pin: {
    position: 'absolute',
    right: -spacing.lg,
    bottom: -spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
});
