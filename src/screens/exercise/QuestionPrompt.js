import { StyleSheet, View } from 'react-native';
import { Heading } from '../../components/Heading';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme';
import { useAnnouncement } from '../../components/useAnnouncement';
import { getLocation } from '../../modules/catalog/catalog';
import { useLocalization } from '../../modules/localization/useLocalization';
import { QuestionPicture } from './QuestionPicture';

export function QuestionPrompt({ question, wasMissed }) {
  const { t, localize } = useLocalization();
  const location = getLocation(question.locationId);
  const scenarioText = localize(question.scenario);
  useAnnouncement(scenarioText);
  return (
    <>
      <QuestionPicture question={question} />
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
        <Heading>{scenarioText}</Heading>
        <Text variant="caption" color="secondaryText">
          {t('exercise.premise')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.xs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
});
