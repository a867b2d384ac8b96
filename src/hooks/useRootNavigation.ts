import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { RootRoutes } from '@navigation/routes';

export function useRootNavigation(): NavigationProp<RootRoutes> {
  return useNavigation<NavigationProp<RootRoutes>>();
}
