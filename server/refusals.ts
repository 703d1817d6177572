import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import * as v from 'valibot';

export function refuse(status: ContentfulStatusCode, message: string): never {
  throw new HTTPException(status, { message });
}

/** Refuses with a 400 that names the first field at fault. */
export function checked<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  const field = v.getDotPath(issue);
  if (field === null) return refuse(400, 'The body must be a JSON object.');
  if (issue.expected === 'never') return refuse(400, `${field} is not a known field.`);
  return refuse(400, issue.input === undefined ? `${field} is missing.` : `${field}: ${issue.message}`);
}
