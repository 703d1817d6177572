import { journaled } from '@/data/diary/storage/journaled';
import type { KeyValueStore } from '@/data/diary/storage/keyValueStore';
import { PAGE_SIZE, paged } from '@/data/diary/storage/paged';
import { FaultyStorage } from '../support/faultyStorage';
import { MemoryStorage } from '../support/memoryStorage';

/** Runs a change with the app dying before each of its operations in turn, and gives what each death left. */
async function afterEachDeath(
  values: Map<string, string>,
  change: (storage: FaultyStorage) => Promise<void>,
) {
  const left: FaultyStorage[] = [];
  for (let last = 0; ; last++) {
    const storage = new FaultyStorage(new Map(values));
    let count = 0;
    storage.nextFault = () => (count++ === last ? 'diesBefore' : undefined);
    await change(storage).catch(() => undefined);
    left.push(new FaultyStorage(storage.values));
    if (!storage.dead) return left;
  }
}

describe('paging', () => {
  test('no stored value comes near the 2 MB that Android can read', async () => {
    const storage = new MemoryStorage();
    const text = '語'.repeat(PAGE_SIZE * 5 + 1);
    await paged(storage).setItem('key', text);
    const sizes = [...storage.values.values()].map((value) => Buffer.byteLength(value));
    expect(Math.max(...sizes)).toBeLessThan(1_000_000);
    expect((await paged(storage).getItem('key')) === text).toBe(true);
  });

  test.each(['abc😀def', 'ab😀cdef', 'abcd😀', 'a😀😀😀😀😀'])(
    '%s survives pages stored as UTF-8',
    async (text) => {
      const storage = new MemoryStorage();
      await paged(storage, 4).setItem('key', text);
      for (const [key, value] of storage.values) storage.values.set(key, Buffer.from(value).toString());
      expect(await paged(storage, 4).getItem('key')).toBe(text);
    },
  );

  test('a value that shrinks or goes leaves no page behind', async () => {
    const storage = new MemoryStorage();
    const store = paged(storage, 4);
    for (const text of ['a long first text', 'a second one', 'tiny']) await store.setItem('key', text);
    expect([...storage.values]).toEqual([['key', 'tiny']]);
    await store.setItem('key', 'long again');
    await store.removeItem('key');
    expect(storage.values.size).toBe(0);
  });

  test('a death at any step leaves the old value or the new', async () => {
    const { values } = new MemoryStorage();
    await paged(new FaultyStorage(values), 4).setItem('key', 'the old text');
    const left = await afterEachDeath(values, (storage) =>
      paged(storage, 4).setItem('key', 'the newer text'),
    );
    const found = await Promise.all(left.map((storage) => paged(storage, 4).getItem('key')));
    expect(new Set(found)).toEqual(new Set(['the old text', 'the newer text']));
  });

  test('a value with a page cut or missing reads as neither absent nor shorter', async () => {
    const storage = new MemoryStorage();
    await paged(storage, 4).setItem('key', 'three pages');
    storage.values.set('key#a1', 'e');
    expect(await paged(storage, 4).getItem('key')).toBe('#pages a 3 11');
    storage.values.delete('key#a1');
    expect(await paged(storage, 4).getItem('key')).toBe('#pages a 3 11');
  });
});

describe('the journal', () => {
  const BEFORE = { a: 'old', b: 'old' };
  const write = (store: KeyValueStore, writes: Record<string, string | null>) =>
    store.exclusive(() => store.write(new Map(Object.entries(writes))));
  const contents = (store: KeyValueStore) =>
    store.exclusive(async () => {
      const keys = (await store.keys()).sort();
      return (await Promise.all(keys.map(async (key) => `${key}=${await store.get(key)}`))).join(' ');
    });
  const interrupted = () =>
    afterEachDeath(new Map(Object.entries(BEFORE)), (storage) =>
      write(journaled(storage), { a: 'new', b: null, c: 'new' }),
    );

  test('a death at any step leaves all of a write or none', async () => {
    const found = await Promise.all((await interrupted()).map((storage) => contents(journaled(storage))));
    expect(new Set(found)).toEqual(new Set(['a=old b=old', 'a=new c=new']));
  });

  test('an unfinished write never undoes a later one', async () => {
    for (const storage of await interrupted()) {
      await write(journaled(storage), { a: 'latest' });
      await write(journaled(storage), { x: '1', y: '2' });
      expect(await contents(journaled(storage))).toMatch(/^a=latest (b=old|c=new) x=1 y=2$/);
      expect(storage.values.has('journal')).toBe(false);
    }
  });

  test('each damaged journal is set aside, and writing goes on', async () => {
    const storage = new MemoryStorage();
    for (const text of ['[["a","ne', '[["b"']) {
      storage.values.set('journal', text);
      await write(journaled(storage), BEFORE);
    }
    expect(Object.fromEntries(storage.values)).toEqual({
      ...BEFORE,
      'journal-damaged': '[["a","ne',
      'journal-damaged+': '[["b"',
    });
  });
});
