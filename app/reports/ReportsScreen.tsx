import { useState, type ReactElement } from 'react';
import { UnlockPrompt } from '@/components/access/ProGate';
import { EmptyState } from '@/components/common/EmptyState';
import { ModeSwitch } from '@/components/common/ModeSwitch';
import { Note } from '@/components/common/Note';
import { Screen } from '@/components/common/Screen';
import { SwitchRow } from '@/components/common/SettingsRow';
import { Hint } from '@/components/insights/Topic';
import { ReadProblems } from '@/components/recovery/ReadProblems';
import { RangeChoice, USUAL_SPAN, spanError } from '@/components/reports/RangeChoice';
import { ReportPreview } from '@/components/reports/ReportPreview';
import { SharePdfButton } from '@/components/reports/SharePdfButton';
import { useReport } from '@/components/reports/useReport';
import { VisitRow } from '@/components/reports/VisitRow';
import { useMay } from '@/hooks/useAccess';
import { useCalendar } from '@/hooks/useCalendar';
import { useSetting } from '@/hooks/useSetting';
import type { Span } from '@/reports/reportDays';

function ReportMaker(): ReactElement {
  const { today } = useCalendar();
  const [kind, setKind] = useState(useSetting('mode'));
  const [span, setSpan] = useState<Span>(USUAL_SPAN);
  const [withNotes, setWithNotes] = useState(true);
  const { paged, loading, failed, damaged } = useReport(kind, span, withNotes);
  const datesAreValid = !spanError(span, today);

  function result(): ReactElement {
    if (failed.length > 0) return <Hint>No report is made until all of your diary can be read.</Hint>;
    if (loading) return <Hint>Reading your diary…</Hint>;
    if (paged) return <ReportPreview key={JSON.stringify([kind, span])} {...paged} />;
    return (
      <EmptyState
        icon="document-text-outline"
        title="No entries on these dates"
        hint="Choose other dates, or log attacks and rate your days on Home first."
      />
    );
  }

  return (
    <Screen title="Reports" footer={datesAreValid && paged ? <SharePdfButton {...paged} /> : undefined}>
      <ModeSwitch subject="Report" value={kind} onChange={setKind} />
      <RangeChoice span={span} onChange={setSpan} />
      <VisitRow />
      <SwitchRow icon="create-outline" title="Include notes" value={withNotes} onChange={setWithNotes} />
      <ReadProblems failed={failed} damaged={damaged} />
      {paged && damaged.length > 0 && <Note text="Page 1 of the report says that it is incomplete." />}
      {datesAreValid && result()}
    </Screen>
  );
}

export function ReportsScreen(): ReactElement {
  return useMay('reports') ? (
    <ReportMaker />
  ) : (
    <Screen title="Reports">
      <UnlockPrompt
        title="Reports come with Pro"
        hint="A PDF for your doctor: a one-page summary, then every dizzy spell, or your headaches laid out like a paper diary."
      />
    </Screen>
  );
}
