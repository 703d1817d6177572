import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/common/Box';
import { Button, IconButton } from '@/components/common/Button';
import { FieldError } from '@/components/common/Note';
import { Sheet } from '@/components/common/Sheet';
import { useCloseGuard } from '@/components/common/useCloseGuard';
import { colors } from '@/constants/colors';
import { closeSheet } from '@/stores/sheets';
import { showToast } from '@/stores/toast';

interface Props {
  /** What the user calls the entry, such as "Dose". */
  name: string;
  dirty: boolean;
  /** Why it cannot be saved as it is. */
  problem?: string;
  /** Resolves to whether it was stored. If not, it waits in the diary with Retry. */
  onSave: () => Promise<boolean>;
  onDelete?: () => Promise<void>;
  children: ReactNode;
}

/** The frame of a sheet that adds or edits one entry. */
export function EntrySheet({ name, dirty, problem, onSave, onDelete, children }: Props): ReactElement {
  const { requestClose, question } = useCloseGuard(dirty, closeSheet);
  const [refused, setRefused] = useState(false);

  async function submit(): Promise<void> {
    if (problem) return setRefused(true);
    closeSheet();
    if (await onSave()) showToast(`${name} saved`);
  }

  function remove(): void {
    closeSheet();
    void onDelete?.();
  }

  const footer = (
    <>
      <FieldError message={refused ? problem : undefined} />
      <Row>
        {onDelete && (
          <IconButton icon="trash-outline" color={colors.redText} label="Delete" onPress={remove} />
        )}
        <Button label="Save" style={styles.save} onPress={() => void submit()} />
      </Row>
    </>
  );
  return (
    <Sheet title={name} onClose={requestClose} footer={footer}>
      {children}
      {question}
    </Sheet>
  );
}

const styles = StyleSheet.create({ save: { flex: 1 } });
