import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RootStackParams } from '../navigation/routeParams';

export function useRootNavigation() {
  return useNavigation<NativeStackNavigationProp<RootStackParams>>();
}
