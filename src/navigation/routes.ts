import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { JournalEntry } from '../domain/records';

export type TabParams = {
  Recipes: undefined;
  CanMake: undefined;
  Inventory: undefined;
  Lists: undefined;
  Journal: undefined;
  Settings: undefined;
};

export type StackParams = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  RecipeDetail: { recipeId: string; servings?: number };
  StepByStep: { recipeId: string; servings: number };
  IngredientDefinition: { ingredientId: string };
  BuyNext: undefined;
  ListDetail: { listId: string };
  ShoppingList: { listId: string } | { recipeId: string; servings: number };
  EntryForm:
    { recipeId: string; kind: 'made' | 'comment'; servings?: number } | { entry: JournalEntry };
  PhotoViewer: { uri: string };
  SignIn: undefined;
  VerifyCode: { email: string };
  ModerationNotice: undefined;
  Backup: undefined;
  Privacy: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
