import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/common/Box';
import { IconButton } from '@/components/common/Button';
import { Form, SaveButton } from '@/components/common/Form';
import { Sheet } from '@/components/common/Sheet';
import { colors } from '@/constants/colors';
import { closeSheet } from '@/stores/logging/sheets';

interface Props {
  title: string;
  /** What a new entry still lacks. */
  lacking?: string;
  /** For a new entry. A stored one has nothing left to save. */
  onSave?: () => void;
  onDelete?: () => void;
  children: ReactNode;
}

/** The frame of a sheet that adds or edits one entry. */
export function EntrySheet({ title, lacking, onSave, onDelete, children }: Props): ReactElement {
  const footer = (
    <Row style={styles.footer}>
      {onDelete && (
        <IconButton icon="trash-outline" color={colors.redText} label="Delete" onPress={onDelete} />
      )}
      <Column fill gap="sm">
        <SaveButton
          lacking={lacking}
          onSave={() => {
            onSave?.();
            closeSheet();
          }}
        />
      </Column>
    </Row>
  );
  return (
    <Form>
      <Sheet title={title} onClose={closeSheet} footer={footer}>
        {children}
      </Sheet>
    </Form>
  );
}

const styles = StyleSheet.create({ footer: { alignItems: 'flex-end' } });
