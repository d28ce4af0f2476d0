import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StackParams } from '../navigation/routes';

/** The root stack's navigation, from any screen or tab. */
export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation();
}
