import { Pressable, StyleSheet, Switch, Text, View } from 'react-native';

import { cardColors, radii, solidColors, spacing, typography } from '@/constants/theme';
import { setSwitches, useSwitches } from '@/dev/control/switches';
import type { Switches } from '@/dev/types';

import { PanelSection } from './PanelSection';

const LANGUAGES = [
  ['browser', 'Browser'],
  ['en', 'English'],
  ['de', 'Deutsch'],
] as const;

const TOGGLES = [
  ['isCameraDenied', 'Camera denied'],
  ['isMailUnavailable', 'Mail unavailable'],
  ['isStorageFull', 'Storage full'],
] as const;

export function PhoneSection() {
  const switches = useSwitches();
  return (
    <PanelSection title="Phone">
      <View role="radiogroup" aria-label="Phone language" style={styles.languages}>
        {LANGUAGES.map(([language, label]) => {
          const isSelected = switches.language === language;
          return (
            <Pressable
              key={language}
              role="radio"
              aria-checked={isSelected}
              style={[styles.language, isSelected && styles.selectedLanguage]}
              onPress={() => changeLanguage(language)}
            >
              <Text style={[styles.label, isSelected && styles.selectedLabel]}>{label}</Text>
            </Pressable>
          );
        })}
      </View>
      {TOGGLES.map(([name, label]) => (
        <View key={name} style={styles.toggle}>
          <Text style={styles.label}>{label}</Text>
          <Switch
            aria-label={label}
            value={switches[name]}
            onValueChange={(isOn) => setSwitches({ [name]: isOn })}
          />
        </View>
      ))}
    </PanelSection>
  );
}

/** A phone also restarts its apps when its language changes. */
function changeLanguage(language: Switches['language']): void {
  setSwitches({ language });
  location.reload();
}

const styles = StyleSheet.create({
  languages: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: cardColors.control,
  },
  language: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  selectedLanguage: { backgroundColor: solidColors.selected },
  label: { ...typography.label, color: cardColors.text },
  selectedLabel: { color: cardColors.background },
  toggle: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
