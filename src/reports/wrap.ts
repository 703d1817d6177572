const BOLD = 1.1;

/** In ems, and a little more than in Helvetica, Arial or Roboto, so that text never needs more lines than planned. */
function charWidth(char: string): number {
  if (char === '\u2068' || char === '\u2069') return 0;
  if ("ijlftr .,:;'!()".includes(char)) return 0.35;
  if ('mwMW@%—…'.includes(char)) return 1;
  if (char >= 'A' && char <= 'Z') return 0.78;
  if (char <= '~' || char === '–') return 0.59;
  // From the arrows on come symbols, East Asian scripts and emoji.
  return char < '\u2190' ? 0.9 : 1.3;
}

export const linesOf = (text: string): string[] => text.split(/\r\n?|\n/);

/** The lines that a text takes in a column. A word that is wider than the column is broken. */
export function wrap(text: string, width: number, fontSize: number, bold = false): string[] {
  const room = width / fontSize / (bold ? BOLD : 1);
  const widthOf = (piece: string): number => [...piece].reduce((sum, char) => sum + charWidth(char), 0);
  return linesOf(text).flatMap((paragraph) => {
    const lines = [''];
    let used = 0;
    const startLine = (): void => {
      if (used > 0) lines.push('');
      used = 0;
    };
    const add = (piece: string): void => {
      if (used + widthOf(piece.trimEnd()) > room) startLine();
      lines[lines.length - 1] += piece;
      used += widthOf(piece);
    };
    for (const word of paragraph.match(/[^ ]+ ?/g) ?? []) {
      const fitsALine = widthOf(word) <= room;
      if (!fitsALine) startLine();
      (fitsALine ? [word] : [...word]).forEach(add);
    }
    return lines;
  });
}
