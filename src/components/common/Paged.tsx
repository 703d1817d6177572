import { useState, type ReactElement } from 'react';
import { Button } from './Button';

const AT_A_TIME = 40;

interface Props<T> {
  items: readonly T[];
  /** How many are drawn before the user asks for more. */
  first?: number;
  row: (item: T, index: number) => ReactElement;
}

/** A list that may be too long to draw at once. */
export function Paged<T>({ items, first = AT_A_TIME, row }: Props<T>): ReactElement {
  const [shown, setShown] = useState(first);
  return (
    <>
      {items.slice(0, shown).map(row)}
      {items.length > shown && (
        <Button
          look="quiet"
          label={`Show more (${items.length - shown})`}
          onPress={() => setShown(shown + AT_A_TIME)}
        />
      )}
    </>
  );
}
