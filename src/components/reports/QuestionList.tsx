import { useState, type ReactElement } from 'react';
import { Column, Row } from '@/components/common/Box';
import { Button, IconButton } from '@/components/common/Button';
import { useRefusal } from '@/components/common/Form';
import { Note } from '@/components/common/Note';
import { TextField, lengthError } from '@/components/common/TextField';
import { Hint, Topic } from '@/components/insights/Topic';
import { colors } from '@/constants/colors';
import { newestFirst } from '@/domain/counts/lookBack';
import type { Appointment } from '@/domain/records/records';
import { useCalendar } from '@/hooks/useCalendar';
import { useField } from '@/hooks/useField';
import { useRecentRecords } from '@/hooks/useRecords';
import { fitsPageOne } from '@/reports/pages';
import { visitTables } from '@/reports/visitTables';
import { usePaper } from './usePaper';

interface Props {
  appointment: Appointment;
  past: boolean;
  onStore: (questions: string[]) => void;
}

/** A blank question is on screen, ready to be written, and is never stored. */
export function QuestionList({ appointment, past, onStore }: Props): ReactElement {
  const { conventions } = useCalendar();
  const paper = usePaper();
  const {
    value: questions,
    problem,
    onChange,
  } = useField(appointment.questions, onStore, {
    typed: true,
    check: (list) => list.map((text) => lengthError(text, true)).find(Boolean),
    tidy: (list) => list.map((text) => text.trim()).filter(Boolean),
  });
  useRefusal('Questions for the doctor', problem);
  const [added, setAdded] = useState<number>();
  const fromLookBack = newestFirst(useRecentRecords().records.lookBacks)[0]?.answers[2]?.trim();
  return (
    <Topic title="Questions for the doctor">
      {questions.length === 0 && !past && (
        <Hint>Write them down now, and they are printed on page 1 of your report.</Hint>
      )}
      {questions.map((question, index) => (
        <Row key={index} gap="none">
          <Column fill>
            <TextField
              multiline
              label={`Question ${index + 1}`}
              value={question}
              autoFocus={index === added}
              onChangeText={(text) => onChange(questions.map((old, at) => (at === index ? text : old)))}
            />
          </Column>
          <IconButton
            icon="close"
            color={colors.secondary}
            label={`Remove question ${index + 1}`}
            onPress={() => onChange(questions.filter((_, at) => at !== index))}
          />
        </Row>
      ))}
      <Button
        look="outline"
        icon="add"
        label="Add a question"
        onPress={() => {
          setAdded(questions.length);
          onChange([...questions, '']);
        }}
      />
      {fromLookBack && !past && !questions.includes(fromLookBack) ? (
        <Button
          look="quiet"
          label="Add the one from your look-back"
          onPress={() => onChange([...questions, fromLookBack])}
        />
      ) : null}
      {!past && !fitsPageOne(visitTables(appointment, conventions), paper) && (
        <Note text="These are more than page 1 of your report holds. The last go on to page 2." />
      )}
    </Topic>
  );
}
