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

export const resetStores = () => resets.forEach((reset) => reset());
