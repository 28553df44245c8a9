import { StyleSheet, View } from 'react-native';
import { Heading } from '../../components/Heading';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme';

export function PageTitle({ title, summary }) {
  return (
    <View style={styles.container}>
      <Heading variant="display" maxFontSizeMultiplier={1.4}>
        {title}
      </Heading>
      <Text color="secondaryText">{summary}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
