import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';

/** The small capitals above a group, with the spacing that a virtualized list needs. */
export function SectionLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText role="heading" variant="overline" tone="neutral" style={styles.label}>
      {text}
    </AppText>
  );
}

export function Section({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View>
      <SectionLabel text={label} />
      <View style={layoutStyles.cardStack}>{children}</View>
    </View>
  );
}

interface TitledSectionProps {
  title: string;
  accessory?: ReactNode;
  children: ReactNode;
}

/** A major part of a long screen, under a heading with room for a control beside it. */
export function TitledSection({ title, accessory, children }: TitledSectionProps): ReactElement {
  return (
    <View style={[layoutStyles.cardStack, styles.titledSection]}>
      <View style={[layoutStyles.wrappingRow, styles.titleRow]}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {accessory}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: 16, marginBottom: 8 },
  titledSection: { marginTop: spacing.sectionGap },
  titleRow: { justifyContent: 'space-between' },
});
