import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { CheckIcon, type LucideIcon } from '@/constants/icons';
import { cardColors, radii, sizes, solidColors } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** Read out instead of an abbreviated label. */
  accessibilityLabel?: string;
  selectedIcon?: LucideIcon;
  selectedFill?: string;
}

export interface SegmentedControlProps<Value> {
  label: string;
  segments: Segment<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

const ICON_SIZE = 15;
const ICON_GAP = 3;

export function SegmentedControl<Value>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { haptics } = useServices();

  function selectValue(newValue: Value) {
    haptics.signalSelection();
    onChange(newValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {segments.map((segment) => {
        const { selectedIcon: Icon = CheckIcon, selectedFill = solidColors.selected } = segment;
        const isSelected = segment.value === value;
        const color = isSelected ? cardColors.background : cardColors.secondaryText;
        return (
          <Touchable
            key={segment.label}
            role="radio"
            aria-checked={isSelected}
            aria-label={segment.accessibilityLabel ?? segment.label}
            onPress={() => selectValue(segment.value)}
            style={[styles.segment, isSelected && { backgroundColor: selectedFill }]}
          >
            {isSelected && <Icon size={ICON_SIZE} color={color} strokeWidth={3} />}
            <AppText
              variant="strong"
              color={color}
              style={isSelected ? styles.selectedLabel : styles.label}
            >
              {segment.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  segment: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    minWidth: 58,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radii.control,
    backgroundColor: cardColors.control,
  },
  // Reserves the width of the icon, so that selecting moves no segment.
  label: { marginHorizontal: (ICON_SIZE + ICON_GAP) / 2 },
  selectedLabel: { marginLeft: ICON_GAP },
});
