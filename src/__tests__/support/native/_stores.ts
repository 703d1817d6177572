// Named to load first: the other stand-ins import the repository, whose stores a relaunch must reset too.
jest.mock('zustand', () => require('../restartableStores').zustand);
