import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Box';
import { COLLECTION_WORDS } from '@/constants/collectionWords';
import { COLLECTIONS, type Records } from '@/domain/records';

/** Three columns still have to fit a small phone. */
const MAX_SCALE = 1.15;

function Line({ cells, spoken }: { cells: (string | number)[]; spoken?: string }): ReactElement {
  return (
    <Row gap="xs" accessible role="group" aria-label={spoken}>
      {cells.map((cell, index) => (
        <AppText
          key={index}
          variant={spoken && index > 0 ? 'cardTitle' : 'small'}
          muted={!spoken}
          digits
          maxScale={MAX_SCALE}
          style={index === 0 ? styles.name : styles.count}
        >
          {cell}
        </AppText>
      ))}
    </Row>
  );
}

/** How many records of each kind the device and the backup hold. A diary that cannot be read is never shown as 0. */
export function CountsTable({ current, backup }: { current?: Records; backup: Records }): ReactElement {
  return (
    <Column gap="xs">
      <Line cells={['', 'Now', 'Backup']} />
      {COLLECTIONS.map((collection) => {
        const name = COLLECTION_WORDS[collection].many;
        const [before, after] = [current?.[collection].length, backup[collection].length];
        return (
          <Line
            key={collection}
            cells={[name, before ?? '?', after]}
            spoken={`${name}: ${before ?? 'unknown'} now, ${after} in the backup`}
          />
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { flex: 2 },
  count: { flex: 1, textAlign: 'right' },
});
