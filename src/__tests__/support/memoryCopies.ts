import type { Copies } from '@/data/diary/secondCopy/copies';

/** The second copy's files, in memory. `beforeChange` can throw, as a full disk or a dead app would. */
export class MemoryCopies implements Copies {
  beforeChange = () => {};
  private folders = new Map<string, Map<string, string>>();
  private count = 0;

  private change(make: () => unknown) {
    this.beforeChange();
    make();
  }

  folder = (id: string) => {
    const files = () => this.folders.get(id) ?? new Map<string, string>();
    return {
      names: () => [...files().keys()].sort(),
      read: (name: string) => files().get(name) ?? null,
      write: (name: string, text: string) => this.change(() => this.folders.set(id, files().set(name, text))),
      remove: (name: string) => this.change(() => files().delete(name)),
      removeAll: () => this.change(() => this.folders.delete(id)),
    };
  };

  newId = () => `copy ${++this.count}`;
  ids = () => [...this.folders.keys()];
  removeAll = () => this.change(() => this.folders.clear());
}
