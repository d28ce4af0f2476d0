import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useScreenLayout } from '../../theme/useScreenLayout';

interface SignInLayoutProps {
  icon: IconName;
  title: string;
  message: string;
  children: ReactNode;
}

/** A small screen omits the icon, so that the field and its button stay above the keyboard. */
export function SignInLayout({ icon, title, message, children }: SignInLayoutProps): ReactElement {
  const { isCompact, isShort } = useScreenLayout();
  return (
    <Screen>
      <StackHeader />
      <ScreenScrollView>
        <View style={styles.column}>
          <View style={styles.introduction}>
            {!isCompact && !isShort && <IconBadge icon={icon} tone="success" size={60} />}
            <AppText role="heading" variant="title" isCentered>
              {title}
            </AppText>
            <AppText tone="neutral" isCentered>
              {message}
            </AppText>
          </View>
          {children}
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 420, alignSelf: 'center', gap: 14 },
  introduction: { alignItems: 'center', gap: 8, marginBottom: 4 },
});
