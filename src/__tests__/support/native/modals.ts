import { freshEachTest } from '../freshEachTest';

const mockModals = freshEachTest(() => ({
  shown: 0,
  /** The most that were up at once. No test may end with more than one. */
  most: 0,
}));
export { mockModals as modals };

jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { default: PresetModal } = jest.requireActual('@react-native/jest-preset/jest/mocks/Modal');
  class Modal extends PresetModal {
    componentDidMount() {
      mockModals.most = Math.max(mockModals.most, ++mockModals.shown);
    }
    componentWillUnmount() {
      mockModals.shown--;
    }
  }
  return { __esModule: true, default: Modal };
});
