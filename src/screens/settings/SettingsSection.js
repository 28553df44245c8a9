import { StyleSheet, View } from 'react-native';
import { Heading } from '../../components/Heading';
import { spacing } from '../../components/theme';

export function SettingsSection({ title, children }) {
  return (
    <View style={styles.section}>
      <Heading variant="overline" color="secondaryText">
        {title}
      </Heading>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingBottom: spacing.sm },
});
