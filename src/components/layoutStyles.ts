import { StyleSheet } from 'react-native';
import { MAX_CONTENT_WIDTH, spacing } from '../theme/metrics';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  topAlignedRow: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  buttonRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  /** Chips have their own vertical padding, which extends their touch target. */
  chipGrid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  cardStack: { gap: spacing.cardGap },
  textColumn: { flex: 1, gap: 2 },
  /** One row of a `RowGroup`. */
  groupRow: { minHeight: 54, paddingHorizontal: spacing.cardPadding, paddingVertical: 11 },
  /** The screen's margins, centered and limited in width on a tablet. */
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.screenMargin,
  },
  fullWidthContent: { paddingHorizontal: spacing.screenMargin },
});
