import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Box';
import { Card } from '@/components/common/Card';
import { FieldError } from '@/components/common/Note';
import { Select } from '@/components/common/Select';
import { ROLES, isCoordinates, withRole, type Role } from '@/data/import/columns';
import type { OtherDiary } from '@/data/import/openFile';
import { answer } from '@/stores/import/importing';
import { quoted } from '@/wording/backup';
import { ROLE_WORDS } from '@/wording/importing';

const OPTIONS = ROLES.map((value) => ({ value, label: ROLE_WORDS[value] }));
const SAMPLES_SHOWN = 3;

/** Which column is what, for the user to correct. Empty columns and coordinates are not on offer. */
export function ColumnsCard({ source, roles }: { source: OtherDiary; roles: readonly Role[] }): ReactElement {
  return (
    <Card title="Check the columns">
      {source.table.headers.map((header, column) => {
        const samples = [...new Set(source.samples[column])].slice(0, SAMPLES_SHOWN);
        if (samples.length === 0 || isCoordinates(header)) return null;
        const name = header.trim() || `Column ${column + 1}`;
        return (
          <Column key={column} gap="xs">
            <Select
              label={name}
              options={OPTIONS}
              value={roles[column] ?? 'other'}
              onChange={(role) => void answer({ roles: withRole(roles, column, role) })}
            />
            <AppText variant="small" muted numberOfLines={2}>
              {samples.map(quoted).join(', ')}
            </AppText>
          </Column>
        );
      })}
      <FieldError message={roles.includes('date') ? undefined : 'Choose which column is the date.'} />
    </Card>
  );
}
