import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { createStylesHook } from '../theme/appTheme';
import { radii, spacing } from '../theme/metrics';

export const useCardStyles = createStylesHook((colors) =>
  StyleSheet.create({
    surface: {
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    content: { padding: spacing.cardPadding, gap: 8 },
    divider: { height: 1, marginHorizontal: spacing.cardPadding, backgroundColor: colors.border },
  }),
);

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useCardStyles();
  return <View {...viewProps} style={[styles.surface, styles.content, style]} />;
}

/** A card whose children are rows, with a divider between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useCardStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.surface}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
