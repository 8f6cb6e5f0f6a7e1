import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CircleAlertIcon } from '@/constants/icons';
import { cardColors, cardTones, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/utils/hooks/useAnnouncement';

import { FormAnchor } from './FormAnchor';

interface FieldFrameProps {
  name: string;
  /** Absent where the card's title or a placeholder names the field. */
  label?: string;
  error?: string;
  hints?: (string | false | undefined)[];
  children: ReactNode;
}

/** The label above a control, and its error and hints below. */
export function FieldFrame({ name, label, error, hints = [], children }: FieldFrameProps) {
  useAnnouncement(error);
  return (
    <FormAnchor name={name} gap={spacing.xs}>
      {label !== undefined && (
        <AppText variant="label" color={cardColors.secondaryText}>
          {label}
        </AppText>
      )}
      {children}
      {error ? (
        <View accessible role="alert" aria-live="polite" style={styles.error}>
          <CircleAlertIcon size={16} color={cardTones.error.text} style={styles.errorIcon} />
          <AppText variant="label" color={cardTones.error.text} style={styles.errorText}>
            {error}
          </AppText>
        </View>
      ) : null}
      {hints.map((hint, index) =>
        hint ? (
          <AppText key={index} variant="label" color={cardTones.info.text} aria-live="polite">
            {hint}
          </AppText>
        ) : null,
      )}
    </FormAnchor>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacing.xs },
  errorIcon: { marginTop: 1 },
  errorText: { flex: 1 },
});
