// Per-weight imports: the package's index would bundle all five font files.
import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { Fredoka_700Bold } from '@expo-google-fonts/fredoka/700Bold';

export const fontAssets = {
  Fredoka_600SemiBold,
  Fredoka_700Bold,
  ...Ionicons.font,
  // Paper draws its checkbox with this font.
  ...MaterialCommunityIcons.font,
};
