import { StyleSheet, Text, View } from 'react-native';

import { cardColors, typography } from '@/constants/theme';
import { useHandoffs } from '@/dev/control/handoffs';
import type { Handoff } from '@/dev/types';

import { PanelSection } from './PanelSection';

const TITLES: Record<Handoff['kind'], string> = {
  mail: 'Mail composer',
  share: 'Share sheet',
  save: 'Save to files',
  settings: 'System settings',
};

export function HandoffSection() {
  const handoffs = useHandoffs();
  return (
    <PanelSection title="Hand-offs to other apps">
      {handoffs.length === 0 && (
        <Text style={styles.detail}>
          None yet. Sending, sharing or saving a PDF downloads it and lists it here.
        </Text>
      )}
      {handoffs.map((handoff, index) => (
        <View key={index}>
          <Text style={styles.title}>{TITLES[handoff.kind]}</Text>
          <Text style={styles.detail}>{describeHandoff(handoff)}</Text>
        </View>
      ))}
    </PanelSection>
  );
}

function describeHandoff(handoff: Handoff): string {
  if (handoff.kind === 'settings') return 'Turn off “Camera denied” to allow the camera.';
  if (handoff.kind !== 'mail') return handoff.fileName;
  const { recipients, subject, fileName } = handoff;
  return `To: ${recipients.join(', ') || '(empty)'}\nSubject: ${subject}\n${fileName}`;
}

const styles = StyleSheet.create({
  title: { ...typography.label, color: cardColors.text },
  detail: { ...typography.detail, color: cardColors.secondaryText },
});
