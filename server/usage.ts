import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { USAGE_EVENT, USAGE_FEATURES, USAGE_SCREENS } from '../src/domain/wire';
import { checked, refuse } from './refusals';

const MAX_BYTES = 1024;

/** Events by "screen/feature". */
export type UsageCounts = Map<string, number>;

/** Names come from closed lists, which bounds the counts and keeps a caller's text out of the log. */
const listed = (names: readonly string[], name: string) => (names.includes(name) ? name : 'other');

export function usageRoute(counts: UsageCounts): Hono {
  const limit = bodyLimit({
    maxSize: MAX_BYTES,
    onError: () => refuse(413, `The body is over ${MAX_BYTES} bytes.`),
  });
  return new Hono().post('/', limit, async (context) => {
    const body: unknown = await context.req.json().catch(() => refuse(400, 'The body is not JSON.'));
    const { screen, feature } = checked(USAGE_EVENT, body);
    const key = `${listed(USAGE_SCREENS, screen)}/${listed(USAGE_FEATURES, feature)}`;
    counts.set(key, (counts.get(key) ?? 0) + 1);
    return context.body(null, 204);
  });
}

/** Logs the events since the last call, if there were any. */
export function logUsage(counts: UsageCounts, log: (line: string) => void): void {
  if (counts.size > 0) log(`Usage: ${JSON.stringify(Object.fromEntries([...counts].sort()))}`);
  counts.clear();
}
