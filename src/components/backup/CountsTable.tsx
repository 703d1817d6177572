import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Box';
import { size } from '@/constants/layout';
import { MAX_TEXT_SCALE } from '@/constants/typography';
import { COLLECTIONS, type Records } from '@/domain/records/records';
import { useTextScale } from '@/services/device/textScale';
import { COLLECTION_WORDS } from '@/wording/collections';

interface LineProps {
  name?: string;
  counts: (string | number)[];
  spoken?: string;
}

/** With large text, the counts move under the name. */
function Line({ name, counts, spoken }: LineProps): ReactElement {
  const minWidth = size.button * Math.min(useTextScale(), MAX_TEXT_SCALE);
  return (
    <Row wrap gap="none" accessible role="group" aria-label={spoken}>
      <AppText variant="small">{name}</AppText>
      <Row style={styles.counts}>
        {counts.map((count, index) => (
          <AppText
            key={index}
            variant={name ? 'cardTitle' : 'small'}
            muted={!name}
            digits
            style={[styles.count, { minWidth }]}
          >
            {count}
          </AppText>
        ))}
      </Row>
    </Row>
  );
}

/** How many records of each kind the device and the backup hold. A diary that cannot be read is never shown as 0. */
export function CountsTable({ current, backup }: { current?: Records; backup: Records }): ReactElement {
  return (
    <Column gap="xs">
      <Line counts={['Now', 'Backup']} />
      {COLLECTIONS.map((collection) => {
        const name = COLLECTION_WORDS[collection].title;
        const [before, after] = [current?.[collection].length, backup[collection].length];
        return (
          <Line
            key={collection}
            name={name}
            counts={[before ?? '?', after]}
            spoken={`${name}: ${before ?? 'unknown'} now, ${after} in the backup`}
          />
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  counts: { flexGrow: 1, justifyContent: 'flex-end' },
  count: { textAlign: 'right' },
});
