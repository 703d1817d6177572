import type { InitialState, LinkingOptions } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { onLink, takeLink } from '@/services/logging/incomingLinks';
import { closeOverlays } from '@/stores/overlays';
import { LINK_PATHS } from './linkPaths';
import type { StackRoutes } from './screens';

export interface Links {
  linking: LinkingOptions<StackRoutes>;
  initialState?: InitialState;
}

const linking: Links['linking'] = {
  ...LINK_PATHS,
  getInitialURL: () => takeLink(),
  subscribe: (open) =>
    onLink((url) => {
      // Nothing may be left over the timer or Call.
      Keyboard.dismiss();
      closeOverlays();
      open(url);
    }),
};

/** What the navigator needs in order to follow links. */
export const useLinks = (): Links => ({ linking });
