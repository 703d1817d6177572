import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';

const FIRST = 10;
const MORE = 100;

interface Props<T> {
  items: readonly T[];
  /** Names the list for a screen reader. */
  subject: string;
  children: (item: T, index: number) => ReactElement;
}

/** A list that may be too long to draw at once. */
export function Paged<T>({ items, subject, children }: Props<T>): ReactElement {
  const [shown, setShown] = useState(FIRST);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <Button
          look="quiet"
          label="Show more"
          spoken={`Show more ${subject}`}
          onPress={() => setShown(shown + MORE)}
        />
      )}
    </>
  );
}
