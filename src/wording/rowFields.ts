/** Why a field is not among a row's details: its heading says it, or it is for the app and the exports alone. */
type NoDetail = 'inHeading' | 'notShown';

/**
 * What a row says for each field of a record, in the row's order. Every field must be named, so a new one does not
 * compile until it is either shown, and with that searched, or left out on purpose.
 */
export type RowFields<R> = { [F in keyof R]-?: ((value: NonNullable<R[F]>) => string | string[]) | NoDetail };

/** What is not answered, or is empty, is left out. */
export function detailsOf<R extends object>(fields: RowFields<R>, record: R): string[] {
  const details = (Object.keys(fields) as (keyof R)[]).flatMap((field) => {
    const [words, value] = [fields[field], record[field]];
    return typeof words === 'function' && value != null ? words(value) : [];
  });
  return details.filter((detail) => detail.trim());
}
