import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStylesHook } from '../theme/appTheme';
import { MIN_TOUCH_SIZE, radii } from '../theme/metrics';
import { Icon } from './Icon';
import { RoundButton } from './RoundButton';
import { ThemedTextInput } from './TextField';

interface SearchFieldProps {
  placeholder: string;
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchField({ placeholder, query, onChangeQuery }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Icon name="search" size={18} tone="neutral" />
      <ThemedTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={query}
        onChangeText={onChangeQuery}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {query !== '' && (
        <RoundButton
          isPlain
          icon="close-circle"
          tone="neutral"
          label={t('common.clearSearch')}
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingLeft: 14,
      borderRadius: radii.field,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE },
  }),
);
