const WITHOUT_MARK: Record<string, string> = { ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ı: 'i', æ: 'ae', œ: 'oe' };

/** Text as it is compared when searching or looking for a repeat: without case or accents. */
export const folded = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[ßøłđıæœ]/g, (letter) => WITHOUT_MARK[letter] ?? letter);

export const sameText = (a: string, b: string): boolean => folded(a.trim()) === folded(b.trim());
