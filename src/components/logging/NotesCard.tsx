import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { StoredText } from '@/components/common/StoredText';

export function NotesCard(text: { value: string; onStore: (text: string) => void }): ReactElement {
  return (
    <Card title="Notes">
      <StoredText hideLabel multiline label="Notes" {...text} />
    </Card>
  );
}
