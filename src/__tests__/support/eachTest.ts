import { resetPhone } from './phone';
import { NOW } from './samples';

jest.mock('zustand', () => require('./restartableStores').zustand);
jest.mock('@/data/diary/deviceRepository', () => require('./restartableStores').deviceRepository);

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(NOW) });
  resetPhone();
});
