import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { SettingsRow } from '@/components/common/SettingsRow';
import { useStack } from '@/hooks/useScreen';
import { chooseFile } from '@/stores/import/importing';
import { IMPORT_RECORDS } from '@/wording/importing';

function useChoose(): () => void {
  const navigation = useStack();
  return () => void chooseFile(() => navigation.navigate('Import'));
}

export function ImportRow(): ReactElement {
  return (
    <SettingsRow
      icon="download-outline"
      title={IMPORT_RECORDS}
      subtitle="From another diary, a spreadsheet or a backup"
      onPress={useChoose()}
    />
  );
}

/** For first launch, where Settings is out of reach. */
export function ImportButton(): ReactElement {
  return <Button look="quiet" label={IMPORT_RECORDS} maxScale={1.4} onPress={useChoose()} />;
}
