import { Image } from 'expo-image';
import type { ReactElement } from 'react';

const sceneSources = {
  welcome: require('../../assets/scenes/welcome.webp'),
  canMake: require('../../assets/scenes/can-make.webp'),
  lists: require('../../assets/scenes/lists.webp'),
  journal: require('../../assets/scenes/journal.webp'),
  search: require('../../assets/scenes/search.webp'),
  error: require('../../assets/scenes/error.webp'),
};

export type SceneName = keyof typeof sceneSources;

export function SceneImage({ scene, size }: { scene: SceneName; size: number }): ReactElement {
  return (
    <Image
      accessibilityLabel=""
      source={sceneSources[scene]}
      style={{ width: size, height: size, borderRadius: size / 4 }}
    />
  );
}
