import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { FieldError } from '@/components/common/Note';
import { useCalendar } from '@/hooks/useCalendar';
import { reportHtml } from '@/reports/reportHtml';
import { logFailure } from '@/services/failureLog';
import { PDF_DELIVERY, sharePdf } from '@/services/reports/print';
import { countFeature } from '@/stores/usage';
import type { PagedReport } from './useReport';

const ACTIONS = { share: 'Share PDF', print: 'Print or save PDF' };
const FAILED = 'The PDF could not be made or shared. Check that there is free space, and try again.';

export function SharePdfButton({ report, pages, paper }: PagedReport): ReactElement {
  const { today } = useCalendar();
  const [step, setStep] = useState<'ready' | 'making' | 'failed'>('ready');

  async function share(): Promise<void> {
    setStep('making');
    try {
      const name = `${report.kind}-report-${today}`;
      await sharePdf({ name, html: reportHtml(report, pages, paper), paper });
      countFeature('report');
      setStep('ready');
    } catch (error) {
      logFailure('sharing a PDF', error);
      setStep('failed');
    }
  }

  return (
    <>
      <FieldError message={step === 'failed' ? FAILED : undefined} />
      <Button
        icon="share-outline"
        label={step === 'making' ? 'Making the PDF…' : ACTIONS[PDF_DELIVERY]}
        maxScale={1.4}
        disabled={step === 'making'}
        onPress={() => void share()}
      />
    </>
  );
}
