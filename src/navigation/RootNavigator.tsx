import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import { useAppState } from '../hooks/useAppStore';
import { AboutScreen } from '../screens/about/AboutScreen';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { BuyNextScreen } from '../screens/buyNext/BuyNextScreen';
import { EntryFormScreen } from '../screens/entryForm/EntryFormScreen';
import { IngredientDefinitionScreen } from '../screens/ingredientDefinition/IngredientDefinitionScreen';
import { ListDetailScreen } from '../screens/listDetail/ListDetailScreen';
import { ModerationNoticeScreen } from '../screens/moderationNotice/ModerationNoticeScreen';
import { WelcomeScreen } from '../screens/moderationNotice/WelcomeScreen';
import { PhotoViewerScreen } from '../screens/photoViewer/PhotoViewerScreen';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
import { RecipeDetailScreen } from '../screens/recipeDetail/RecipeDetailScreen';
import { ShoppingListScreen } from '../screens/shoppingList/ShoppingListScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { StepByStepScreen } from '../screens/stepByStep/StepByStepScreen';
import { VerifyCodeScreen } from '../screens/verifyCode/VerifyCodeScreen';
import { useAppTheme } from '../theme/appTheme';
import { buildNavigationTheme } from '../theme/libraryThemes';
import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const isMotionReduced = useReducedMotion();
  const isNoticeSeen = useAppState((state) => state.settings.noticeSeen);

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          title: t('common.appName'),
          animation: isMotionReduced ? 'fade' : 'default',
        }}
      >
        {isNoticeSeen ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="RecipeDetail" component={RecipeDetailScreen} />
            <Stack.Screen name="StepByStep" component={StepByStepScreen} />
            <Stack.Screen name="IngredientDefinition" component={IngredientDefinitionScreen} />
            <Stack.Screen name="BuyNext" component={BuyNextScreen} />
            <Stack.Screen name="ListDetail" component={ListDetailScreen} />
            <Stack.Screen name="ShoppingList" component={ShoppingListScreen} />
            <Stack.Screen name="EntryForm" component={EntryFormScreen} />
            <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
            <Stack.Screen name="ModerationNotice" component={ModerationNoticeScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
          </>
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
