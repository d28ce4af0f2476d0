import { Image, type ImageStyle } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp } from 'react-native';
import { illustrationSources } from '../../assets/illustrations';
import { radii } from '../theme/metrics';

interface RecipeImageProps {
  recipeId: string;
  style: StyleProp<ImageStyle>;
}

/** Decorative: the recipe's name always stands beside its picture. */
export function RecipeImage({ recipeId, style }: RecipeImageProps): ReactElement {
  return (
    <Image
      accessibilityLabel=""
      source={illustrationSources[recipeId]}
      contentFit="cover"
      style={style}
    />
  );
}

/** The layout of a row that starts with a recipe's picture. */
export const recipeRowStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 8 },
  thumbnail: { width: 76, height: 76, borderRadius: radii.field },
  smallThumbnail: { width: 48, height: 48, borderRadius: 12 },
});
