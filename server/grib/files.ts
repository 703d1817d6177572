import { readdir, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import type { SourceFile } from './catalogue';

/** Hidden files, downloads under way, and the indexes that NOAA and ECMWF publish beside their files. */
const NOT_DATA = /(^|[\\/])\.|\.(idx|index|part|tmp)$/;

/** Null for a folder, or a file that has gone. */
async function look(path: string): Promise<SourceFile | null> {
  const stats = await stat(path).catch(() => null);
  return stats?.isFile() ? { path, version: [path, stats.size, stats.mtimeMs, stats.ctimeMs].join() } : null;
}

/** Subfolders count too: NOAA's file names repeat every day, so each run tends to get its own. */
export async function filesIn(folder: string): Promise<SourceFile[]> {
  const names = (await readdir(folder, { recursive: true })).filter((name) => !NOT_DATA.test(name)).sort();
  const files = await Promise.all(names.map((name) => look(resolve(folder, name))));
  return files.filter((file) => file !== null);
}

export async function requireUnchanged(files: SourceFile[]): Promise<void> {
  for (const { path, version } of files)
    if ((await look(path))?.version !== version) throw new Error(`${path} changed while it was read`);
}
