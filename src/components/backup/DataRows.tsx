import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { SettingsRow } from '@/components/common/SettingsRow';
import { ImportRow } from '@/components/import/ImportControls';
import { DiaryHealth } from '@/components/recovery/DiaryHealth';
import { colors } from '@/constants/colors';
import { useMay } from '@/hooks/useAccess';
import { useCalendar } from '@/hooks/useCalendar';
import { useStack } from '@/hooks/useScreen';
import { useSetting } from '@/hooks/useSetting';
import { exportCsv, saveBackup } from '@/stores/backup/exporting';
import { formatMoment } from '@/wording/formats';
import { DeleteAllRow } from './DeleteAllRow';
import { ExportRow } from './ExportRow';
import { RestoreRow } from './RestoreControls';

const CSV = { icon: 'grid-outline', title: 'Export CSV' } as const;

export function DataRows(): ReactElement {
  const navigation = useStack();
  const { today, conventions } = useCalendar();
  const lastBackupAt = useSetting('lastBackupAt');
  const mayExport = useMay('csv');
  return (
    <>
      <DiaryHealth />
      <ExportRow
        icon="save-outline"
        title="Save backup"
        subtitle={
          lastBackupAt ? `Last backup: ${formatMoment(lastBackupAt, today, conventions)}` : 'No backup yet'
        }
        share={saveBackup}
      />
      <AppText variant="small" muted>
        One file with every record. It is not encrypted, so keep it somewhere private.
      </AppText>
      <RestoreRow />
      <ImportRow />
      {mayExport ? (
        <ExportRow {...CSV} subtitle="All records for a spreadsheet, in one zip" share={exportCsv} />
      ) : (
        <SettingsRow
          {...CSV}
          subtitle="All records for a spreadsheet, with Pro"
          end={<Icon name="lock-closed-outline" color={colors.secondary} />}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      <DeleteAllRow />
    </>
  );
}
