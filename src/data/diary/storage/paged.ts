import { logged } from '@/services/failureLog';
import type { SingleKeyStore } from './keyValueStore';

/** In characters, of up to three bytes each. Android cannot read back a value over about 2 MB. */
export const PAGE_SIZE = 200_000;

const PAGE_MARK = '#';
/** The side, the number of pages and, from version 2 on, the whole length. */
const POINTER = /^#pages ([ab]) ([1-9]\d{0,3})(?: (\d+))?$/;

interface Pages {
  side: string;
  keys: string[];
  length?: number;
}

const pagesFor = (key: string, side: string, count: number): Pages => ({
  side,
  keys: Array.from({ length: count }, (_, index) => `${key}${PAGE_MARK}${side}${index}`),
});

function pagesOf(key: string, head: string | null | undefined): Pages | undefined {
  const [, side, count, length] = POINTER.exec(head ?? '') ?? [];
  return side
    ? { ...pagesFor(key, side, Number(count)), length: length ? Number(length) : undefined }
    : undefined;
}

/** Never cuts between the two halves of an emoji, which would not survive being stored as UTF-8. */
function cut(value: string, size: number): string[] {
  const pages: string[] = [];
  for (let start = 0; start < value.length;) {
    const end = start + size + (/[\ud800-\udbff]/.test(value.charAt(start + size - 1)) ? 1 : 0);
    pages.push(value.slice(start, end));
    start = end;
  }
  return pages;
}

/** Stores a long value as pages. They are written beside the old ones, and one small write switches to them. */
export function paged(store: SingleKeyStore, pageSize = PAGE_SIZE): SingleKeyStore {
  const drop = async (pages: Pages | undefined): Promise<void> => {
    await Promise.all(pages?.keys.map((key) => store.removeItem(key).catch(logged('removing a page'))) ?? []);
  };

  /** A value that cannot be read can still be replaced or removed, or no restore could get past it. */
  async function withoutPages(key: string, change: () => Promise<void>): Promise<void> {
    const old = pagesOf(key, await store.getItem(key).catch(logged('looking for pages')));
    await change();
    await drop(old);
  }

  return {
    async getItem(key) {
      const head = await store.getItem(key);
      const pages = pagesOf(key, head);
      if (!pages) return head;
      const texts = await Promise.all(pages.keys.map((page) => store.getItem(page)));
      const text = texts.join('');
      // With a page gone or cut, the rest could join into a wrong record. The caller takes the head for damage.
      return texts.includes(null) || text.length !== (pages.length ?? text.length) ? head : text;
    },
    async setItem(key, value) {
      if (value.length <= pageSize) return withoutPages(key, () => store.setItem(key, value));
      const old = pagesOf(key, await store.getItem(key));
      const texts = cut(value, pageSize);
      const next = pagesFor(key, old?.side === 'a' ? 'b' : 'a', texts.length);
      try {
        for (const [index, page] of next.keys.entries()) await store.setItem(page, texts[index] ?? '');
      } catch (error) {
        await drop(next);
        throw error;
      }
      await store.setItem(key, `#pages ${next.side} ${texts.length} ${value.length}`);
      await drop(old);
    },
    removeItem: (key) => withoutPages(key, () => store.removeItem(key)),
    // Pages are listed too, so that clearing a prefix also removes those that an interrupted write left behind.
    getAllKeys: () => store.getAllKeys(),
  };
}
