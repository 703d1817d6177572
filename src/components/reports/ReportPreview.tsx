import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Box';
import { Card } from '@/components/common/Card';
import { Section } from '@/components/common/SettingsRow';
import { Stepper } from '@/components/common/Stepper';
import { Hint } from '@/components/insights/Topic';
import { PreviewTable } from './PreviewTable';
import type { PagedReport } from './useReport';

/** The PDF's pages with the same words, set dark and narrow: a white page would glare, and be too small to read. */
export function ReportPreview({ report, pages, paper }: PagedReport): ReactElement {
  const [wanted, setWanted] = useState(0);
  const page = Math.min(wanted, pages.length - 1);
  return (
    <Section title="Preview">
      <Card>
        <Stepper
          unit="page"
          title={`Page ${page + 1} of ${pages.length}`}
          atFirst={page === 0}
          atLast={page === pages.length - 1}
          onStep={(by) => setWanted(page + by)}
        />
        <Column gap="none">
          <AppText variant="screenTitle">{report.title}</AppText>
          <Hint>{report.period}</Hint>
        </Column>
        {pages[page]?.map((table, index) => (
          <PreviewTable key={index} table={table} />
        ))}
      </Card>
      <Hint>The PDF sets this out in black and white, on {paper.name} paper.</Hint>
    </Section>
  );
}
