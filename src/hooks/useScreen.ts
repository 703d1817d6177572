// eslint-disable-next-line no-restricted-imports -- the one place that gives it the stack's own actions.
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

/** Each route's parameters, as the table of screens declares them. */
export type Routes = { [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name] };

export const useStack = (): NativeStackNavigationProp<Routes> =>
  useNavigation<NativeStackNavigationProp<Routes>>();

export const useParams = <Name extends keyof Routes>(): RouteProp<Routes, Name>['params'] =>
  useRoute<RouteProp<Routes, Name>>().params;
