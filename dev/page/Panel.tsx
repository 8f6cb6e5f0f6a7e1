import { ScrollView, StyleSheet, Text, View } from 'react-native';

import { cardColors, spacing, typography } from '@/constants/theme';

import { DataSection } from './DataSection';
import { HandoffSection } from './HandoffSection';
import { PhoneSection } from './PhoneSection';

export function Panel() {
  return (
    <ScrollView role="complementary" style={styles.panel} contentContainerStyle={styles.content}>
      <View style={styles.header}>
        <Text style={styles.title}>Helioproof preview</Text>
        <Text style={styles.subtitle}>
          The phone app in a browser. The camera, mail and sharing are simulated, and the data stays
          in this browser. This panel is not part of the app.
        </Text>
      </View>
      <DataSection />
      <PhoneSection />
      <HandoffSection />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, width: 340, height: 844, maxHeight: '100%' },
  content: { gap: spacing.md, paddingVertical: spacing.sm },
  header: { gap: spacing.xs, marginBottom: spacing.xs },
  title: { ...typography.header, color: cardColors.text },
  subtitle: { ...typography.detail, color: cardColors.secondaryText },
});
