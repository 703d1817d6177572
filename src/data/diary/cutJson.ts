const TOKEN = /"(?:[^"\\]|\\.)*"?|[[\]{},]/g;
const CLOSERS: Record<string, string> = { '{': '}', '[': ']' };
/** A record in its list, or a setting among the settings. Half of one would be misread. */
const ITEM_DEPTH = 2;

/** Makes JSON of a stored text that was cut short, by closing it after its last whole item. */
export function closedEarly(text: string): string {
  const open: string[] = [];
  let [end, closing] = [0, ''];
  for (const { 0: token, index } of text.matchAll(TOKEN)) {
    const closer = CLOSERS[token];
    if (closer) open.push(closer);
    else if (!token.startsWith('"')) {
      if (token !== ',') open.pop();
      if (open.length > ITEM_DEPTH) continue;
      end = token === ',' ? index : index + 1;
      closing = [...open].reverse().join('');
    }
  }
  return text.slice(0, end) + closing;
}
