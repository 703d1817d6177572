import type { StoreApi } from 'zustand';

const { create: realCreate, ...rest } = jest.requireActual('zustand');
const resets: (() => void)[] = [];

/** The real zustand, with a way to put every store back as a new process would have it. */
export const zustand = {
  ...rest,
  create(initial: () => unknown) {
    const store: StoreApi<unknown> = realCreate(initial);
    resets.push(() => store.setState(initial(), true));
    return store;
  },
};

/** The phone's repository, which remembers nothing of an earlier process. */
export const deviceRepository = {};

export function resetStores() {
  resets.forEach((reset) => reset());
  const { withSecondCopy } = require('@/data/diary/secondCopy/keeper');
  const { copiesOnDisk } = require('@/data/diary/secondCopy/folders');
  const { openDeviceStore } = require('@/data/diary/storage/deviceStore');
  Object.assign(deviceRepository, withSecondCopy(openDeviceStore(), copiesOnDisk));
}
