import { modals } from './native/modals';
import { resetPhone } from './phone';
import { NOW } from './samples';

jest.mock('zustand', () => require('./restartableStores').zustand);
jest.mock('@/data/diary/deviceRepository', () => require('./restartableStores').deviceRepository);
// A fake timer that is set from inside another is put off by a millisecond, and a paint must take no time here.
jest.mock('@/services/device/paint', () => ({
  afterPaint(callback: () => void) {
    const waiting = require('./phone').phone.afterPaint.add(callback);
    return () => waiting.delete(callback);
  },
}));

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(NOW) });
  resetPhone();
});

// Two at once can freeze iOS, and nothing else here would show it.
afterEach(() => expect(modals.most).toBeLessThanOrEqual(1));
