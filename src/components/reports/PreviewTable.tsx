import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Box';
import { Hint, Topic } from '@/components/insights/Topic';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import type { ReportTable } from '@/reports/report';
import { PreviewChart } from './PreviewChart';

type RowProps = Pick<ReportTable, 'columns'> & { cells: string[] };

function Figures({ columns, cells }: RowProps): ReactElement[] {
  return columns.map(({ title }, at) => (
    <Row key={title} wrap spread accessible>
      <Hint>{title}</Hint>
      <AppText variant="cardTitle" digits>
        {cells[at]}
      </AppText>
    </Row>
  ));
}

function Fact({ cells: [label, text] }: RowProps): ReactElement {
  return (
    <AppText variant="small">
      <AppText variant="label" color={colors.goldText}>
        {label}
        {'  '}
      </AppText>
      <AppText variant="small">{text}</AppText>
    </AppText>
  );
}

/** A row's first cell is its heading, and each other cell that holds something follows its column's name. */
function Entry({ columns, cells }: RowProps): ReactElement {
  const filled = columns.flatMap(({ title }, at) => (at > 0 && cells[at] ? { title, text: cells[at] } : []));
  return (
    <Column gap="none" accessible>
      <AppText variant="label" color={colors.goldText}>
        {cells[0]?.replace('\n', ' · ')}
      </AppText>
      {filled.length === 0 && <Hint>Not recorded</Hint>}
      <Row wrap gap="none" style={styles.cells}>
        {filled.map(({ title, text }) => (
          <AppText key={title} variant="small">
            {title ? <Hint>{title}: </Hint> : null}
            {text}
          </AppText>
        ))}
      </Row>
    </Column>
  );
}

export function PreviewTable({ table }: { table: ReportTable }): ReactElement {
  const { title, look, columns, rows, key, chart } = table;
  const Cells = look === 'facts' ? Fact : columns[0]?.centered ? Figures : Entry;
  const keyText = key !== undefined && (
    <AppText variant="caption" muted>
      {key}
    </AppText>
  );
  return (
    <Topic title={title || (look === 'grid' ? columns[0]?.title : '')}>
      {chart && <PreviewChart chart={chart} />}
      {chart && keyText}
      {rows.map((cells, index) => (
        <Cells key={index} columns={columns} cells={cells} />
      ))}
      {!chart && keyText}
    </Topic>
  );
}

const styles = StyleSheet.create({ cells: { columnGap: space.md } });
