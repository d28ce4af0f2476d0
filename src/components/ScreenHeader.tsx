import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { MAX_CONTROL_FONT_SCALE } from '../theme/typography';
import { useScreenLayout } from '../theme/useScreenLayout';
import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';
import { RoundButton } from './RoundButton';

interface TabHeaderProps {
  title: string;
  summary?: string;
  accessory?: ReactNode;
  isFullWidth?: boolean;
  /** Search and filter controls, which stay in view while the content scrolls. */
  children?: ReactNode;
}

export function TabHeader({
  title,
  summary,
  accessory,
  isFullWidth = false,
  children,
}: TabHeaderProps): ReactElement {
  const hasTitle = !useScreenLayout().isShort || !children;
  return (
    <View
      style={[isFullWidth ? layoutStyles.fullWidthContent : layoutStyles.content, styles.tabHeader]}
    >
      {hasTitle && (
        <View style={styles.titleRow}>
          <AppText role="heading" variant="title" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {title}
          </AppText>
          {summary !== undefined && (
            <AppText variant="metadata" tone="neutral">
              {summary}
            </AppText>
          )}
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

interface StackHeaderProps {
  title?: string;
  /** Round buttons at the trailing edge. */
  children?: ReactNode;
}

export function StackHeader({ title, children }: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[layoutStyles.content, layoutStyles.buttonRow, styles.stackHeader]}>
      <RoundButton
        icon="chevron-back"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.stackTitle}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant="subheading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

export function ScreenTitle({ title, summary }: { title: string; summary?: string }): ReactElement {
  return (
    <View style={styles.screenTitle}>
      <AppText role="heading" variant="title" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {title}
      </AppText>
      {summary !== undefined && (
        <AppText variant="metadata" tone="neutral">
          {summary}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tabHeader: { gap: 6, paddingTop: 8, paddingBottom: 2 },
  titleRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  stackHeader: { paddingVertical: 8, pointerEvents: 'box-none' },
  stackTitle: { flex: 1, paddingLeft: 4, pointerEvents: 'none' },
  screenTitle: { gap: 4, marginTop: 4, marginBottom: 10 },
});
