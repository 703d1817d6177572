import type { Answers } from '@/data/import/format';
import { openFile } from '@/data/import/openFile';
import { readSource } from '@/data/import/readSource';
import { NOW, ZONE } from './samples';

/** An answer to whatever a file may leave open. */
export const ANSWERS: Answers = { kind: 'vertigo', order: 'dayFirst', unit: 'minutes', scale: 10 };

export const readFile = async (content: string | Uint8Array, answers: Answers = {}, zone = ZONE) =>
  readSource(openFile(Buffer.from(content)), answers, { now: NOW, zone });

/** What a file holds, once its questions are answered. */
export const foundIn = async (content: string | Uint8Array, answers = ANSWERS, zone = ZONE) =>
  (await readFile(content, answers, zone)).found!;
