import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getRecipe } from '../../catalog';
import { Deferred } from '../../components/Deferred';
import { layoutStyles } from '../../components/layoutStyles';
import { RecipeImage } from '../../components/RecipeImage';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import type { MenuItem } from '../../domain/menu';
import type { ScreenProps } from '../../navigation/routes';
import { createStylesHook } from '../../theme/appTheme';
import { radii, spacing } from '../../theme/metrics';
import { useScreenLayout } from '../../theme/useScreenLayout';
import { IngredientsSection } from './IngredientsSection';
import { ListPicker } from './ListPicker';
import { MarkButtons } from './MarkButtons';
import { MethodSection } from './MethodSection';
import { RecipeFooter } from './RecipeFooter';
import { RecipeJournalSection } from './RecipeJournalSection';
import { RecipeOverview } from './RecipeOverview';
import { SourceSection } from './SourceSection';

const HERO_ASPECT_RATIO = 1.28;
const MAX_HERO_HEIGHT = 380;
const HEADER_HEIGHT = 60;

interface LayoutProps extends MenuItem {
  footer: ReactElement;
  /** The sections that follow the overview. */
  children: ReactElement[];
}

export function RecipeDetailScreen({ route }: ScreenProps<'RecipeDetail'>): ReactElement {
  const recipe = getRecipe(route.params.recipeId);
  const [servings, setServings] = useState(route.params.servings ?? recipe.servings);
  const Layout = useScreenLayout().hasTwoColumns ? TwoColumnLayout : OneColumnLayout;
  const [isListPickerOpen, setIsListPickerOpen] = useState(false);
  const footer = (
    <RecipeFooter
      recipe={recipe}
      servings={servings}
      onAddToList={() => setIsListPickerOpen(true)}
    />
  );

  return (
    <>
      <Layout recipe={recipe} servings={servings} footer={footer}>
        <IngredientsSection recipe={recipe} servings={servings} onChangeServings={setServings} />
        <MethodSection recipe={recipe} />
        <SourceSection recipe={recipe} />
        <RecipeJournalSection recipe={recipe} />
      </Layout>
      {/* Outside the layout, which a rotation replaces, so that a typed list name survives. */}
      {isListPickerOpen && (
        <ListPicker
          recipe={recipe}
          servings={servings}
          onDismiss={() => setIsListPickerOpen(false)}
        />
      )}
    </>
  );
}

/** The header floats over the picture, and gains a background and the name once it scrolls away. */
function OneColumnLayout({ recipe, servings, footer, children }: LayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isHeroVisible, setIsHeroVisible] = useState(true);
  const heroHeight = Math.min(MAX_HERO_HEIGHT, useWindowDimensions().width / HERO_ASPECT_RATIO);
  const heroScrollDistance = heroHeight - insets.top - HEADER_HEIGHT;

  return (
    <Screen isFullBleed>
      {isFocused && isHeroVisible && <StatusBar style="light" />}
      <View
        style={[styles.header, { paddingTop: insets.top }, !isHeroVisible && styles.solidHeader]}
      >
        <StackHeader title={isHeroVisible ? undefined : recipe.name}>
          <MarkButtons recipeId={recipe.id} />
        </StackHeader>
      </View>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={(event) =>
          setIsHeroVisible(event.nativeEvent.contentOffset.y < heroScrollDistance)
        }
      >
        <RecipeImage recipeId={recipe.id} style={[styles.hero, { height: heroHeight }]} />
        <View style={[layoutStyles.content, styles.scrollContent]}>
          <RecipeOverview recipe={recipe} servings={servings} />
          <Deferred>{children}</Deferred>
        </View>
      </ScrollView>
      {footer}
    </Screen>
  );
}

function TwoColumnLayout({ recipe, servings, footer, children }: LayoutProps): ReactElement {
  const styles = useStyles();
  return (
    <Screen>
      <View style={styles.columns}>
        <View style={styles.overviewColumn}>
          <StackHeader>
            <MarkButtons recipeId={recipe.id} />
          </StackHeader>
          <ScreenScrollView bottomClearance={0}>
            <RecipeImage recipeId={recipe.id} style={styles.insetHero} />
            <RecipeOverview recipe={recipe} servings={servings} />
          </ScreenScrollView>
          {footer}
        </View>
        <View style={styles.methodColumn}>
          <ScreenScrollView>
            <View style={styles.methodContent}>{children}</View>
          </ScreenScrollView>
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    header: { position: 'absolute', left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
    solidHeader: {
      borderBottomWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.background,
      pointerEvents: 'auto',
    },
    hero: { borderBottomLeftRadius: radii.sheet, borderBottomRightRadius: radii.sheet },
    insetHero: { width: '100%', aspectRatio: 16 / 10, borderRadius: radii.sheet },
    scrollContent: { paddingBottom: spacing.screenMargin },
    columns: { flex: 1, flexDirection: 'row' },
    overviewColumn: { width: '43%' },
    // Lines the first heading up with the header of the other column.
    methodContent: { marginTop: 8 - spacing.sectionGap },
    methodColumn: { flex: 1, borderLeftWidth: 1, borderColor: colors.border },
  }),
);
