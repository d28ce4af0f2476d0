import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStylesHook } from '../theme/appTheme';
import { MIN_TOUCH_SIZE, radii } from '../theme/metrics';
import { MAX_CONTROL_FONT_SCALE } from '../theme/typography';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { playLightHaptic } from './haptics';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface SingleChoiceProps<Value> {
  /** Names the choice for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: SingleChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <AppPressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              playLightHaptic();
              onSelect(option.value);
            }}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <AppText
              variant="control"
              tone="neutral"
              isCentered
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              style={isSelected && styles.selectedLabel}
            >
              {option.label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    control: {
      flexDirection: 'row',
      padding: 3,
      borderRadius: radii.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surfaceRaised,
    },
    option: {
      flexGrow: 1,
      flexShrink: 1,
      minWidth: MIN_TOUCH_SIZE,
      paddingHorizontal: 8,
      minHeight: MIN_TOUCH_SIZE,
      justifyContent: 'center',
      borderRadius: radii.pill,
    },
    selectedOption: { backgroundColor: colors.success },
    selectedLabel: { color: colors.onAccent },
  }),
);
