import { Image, type ImageStyle } from 'expo-image';
import type { ReactElement } from 'react';
import type { StyleProp } from 'react-native';
import { illustrationSources } from '../../assets/illustrations';

interface RecipeImageProps {
  recipeId: string;
  style: StyleProp<ImageStyle>;
}

/** Decorative: the recipe's name always stands beside its picture. */
export function RecipeImage({ recipeId, style }: RecipeImageProps): ReactElement {
  return <Image alt="" source={illustrationSources[recipeId]} contentFit="cover" style={style} />;
}
