import { resetPhone } from './phone';
import { NOW } from './samples';

jest.mock('zustand', () => require('./restartableStores').zustand);

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(NOW) });
  resetPhone();
});
