import type { ComponentProps, ReactElement } from 'react';
import { FoldCard } from '@/components/common/Card';
import { changeSettings, currentSettings } from '@/stores/diary/settings';

/** A section of a form that opens as it was last left. `name` is what it is remembered by. */
export function RememberedFold({
  name,
  startOpen,
  ...fold
}: ComponentProps<typeof FoldCard> & { name: string }): ReactElement {
  return (
    <FoldCard
      {...fold}
      startOpen={currentSettings().openSections?.[name] ?? startOpen}
      onToggle={(open) =>
        void changeSettings({ openSections: { ...currentSettings().openSections, [name]: open } })
      }
    />
  );
}
