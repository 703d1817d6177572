import type { Level } from '@/domain/records/records';

/** An answer's accessible name: "Left ear ringing, moderate". English writes what follows a comma in lower case. */
export const answerName = (subject: string, answer: string): string => `${subject}, ${answer.toLowerCase()}`;

/** "0 none to 4 extreme". */
export const scaleHint = (words: Record<Level, string>): string =>
  `0 ${words[0]} to 4 ${words[4]}`.toLowerCase();
