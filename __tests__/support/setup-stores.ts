import type { StateCreator, StoreApi } from 'zustand/vanilla';

const mockStores: StoreApi<unknown>[] = [];

// zustand's `create` builds on `createStore`, so this sees the stores of both.
jest.mock('zustand/vanilla', () => {
  const zustand = jest.requireActual<typeof import('zustand/vanilla')>('zustand/vanilla');

  function createTrackedStore(initializer: StateCreator<unknown>) {
    const store = zustand.createStore(initializer);
    mockStores.push(store);
    return store;
  }

  return {
    createStore: (initializer?: StateCreator<unknown>) =>
      initializer ? createTrackedStore(initializer) : createTrackedStore,
  };
});

beforeEach(() => {
  mockStores.forEach((store) => store.setState(store.getInitialState(), true));
});
