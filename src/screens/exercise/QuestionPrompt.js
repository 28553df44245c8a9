import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { fireStills } from '../../../assets/stills';
import { Card } from '../../components/Card';
import { Gradient } from '../../components/Gradient';
import { Heading } from '../../components/Heading';
import { Icon } from '../../components/Icon';
import { Picture } from '../../components/Picture';
import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../components/theme';
import { getLocation } from '../../modules/catalog/catalog';
import { useLocalization } from '../../modules/localization/useLocalization';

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

/** The picture and text of a question. A rendered room is shown only if it depicts what the text describes. */
export function QuestionPrompt({ question, wasMissed }) {
  const { t, localize } = useLocalization();
  const pictureHeight = useSafeAreaFrame().height * PICTURE_HEIGHT_RATIO;
  const location = getLocation(question.locationId);
  return (
    <>
      <Card isPadded={false} style={[styles.picture, { height: pictureHeight }]}>
        {question.matchesStill ? (
          <Picture source={fireStills[question.classCode]} style={StyleSheet.absoluteFill} />
        ) : (
          <LocationEmblem iconName={location.iconName} size={pictureHeight / 2} />
        )}
      </Card>
      <View style={styles.texts}>
        <View style={styles.tags}>
          <Text variant="overline" color="accentText">
            {localize(location.name)}
          </Text>
          {wasMissed && (
            <Text variant="overline" color="warning">
              {t('exercise.missedLastTime')}
            </Text>
          )}
        </View>
        <Heading aria-live="polite">{localize(question.scenario)}</Heading>
        <Text variant="caption" color="secondaryText">
          {t('exercise.premise')}
        </Text>
      </View>
    </>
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
  texts: { gap: spacing.xs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
});
