import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { createStylesHook, useAppTheme } from '../theme/appTheme';
import { radii } from '../theme/metrics';
import type { SingleChoiceProps } from './SegmentedControl';

const IOS_WHEEL_HEIGHT = 132;
const MENU_BUTTON_HEIGHT = 54;

/** The platform's picker: a wheel on iOS and a menu on Android. */
export function OptionPicker<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: SingleChoiceProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Picker
        accessibilityLabel={label}
        mode="dropdown"
        selectedValue={selectedValue}
        onValueChange={(value) => onSelect(value)}
        dropdownIconColor={colors.text}
        style={styles.picker}
        itemStyle={styles.wheel}
      >
        {options.map((option) => (
          <Picker.Item
            key={option.value}
            label={option.label}
            value={option.value}
            style={styles.menuItem}
          />
        ))}
      </Picker>
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    frame: {
      overflow: 'hidden',
      paddingHorizontal: 8,
      borderRadius: radii.field,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    picker: {
      minHeight: Platform.OS === 'ios' ? IOS_WHEEL_HEIGHT : MENU_BUTTON_HEIGHT,
      borderWidth: 0,
      fontSize: 16,
      color: colors.text,
      backgroundColor: colors.background,
    },
    wheel: { height: IOS_WHEEL_HEIGHT, fontSize: 18, color: colors.text },
    menuItem: { color: colors.text, backgroundColor: colors.background },
  }),
);
