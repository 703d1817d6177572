import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StackRoutes } from '@/constants/routes';

export const useStack = (): NativeStackNavigationProp<StackRoutes> =>
  useNavigation<NativeStackNavigationProp<StackRoutes>>();

export const useParams = <N extends keyof StackRoutes>(): RouteProp<StackRoutes, N>['params'] =>
  useRoute<RouteProp<StackRoutes, N>>().params;
