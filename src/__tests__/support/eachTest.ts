import { resetPhone } from './phone';
import { NOW } from './samples';

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(NOW) });
  resetPhone();
});
