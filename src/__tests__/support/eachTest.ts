import { modals } from './native/modals';
import { resetPhone } from './phone';
import { NOW } from './samples';

jest.mock('zustand', () => require('./restartableStores').zustand);
jest.mock('@/data/diary/deviceRepository', () => require('./restartableStores').deviceRepository);

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(NOW) });
  resetPhone();
});

// Two at once can freeze iOS, and nothing else here would show it.
afterEach(() => expect(modals.most).toBeLessThanOrEqual(1));
