import type { ReactElement } from 'react';
import { Row } from '@/components/common/Box';
import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { accents } from '@/constants/colors';
import { KINDS, type Kind } from '@/domain/records/records';
import type { DateKey } from '@/domain/time/dates';
import { useStack } from '@/hooks/useScreen';
import { openSheet } from '@/stores/logging/sheets';
import { EPISODE_WORDS } from '@/wording/labels';

const ADD_EPISODE: Record<Kind, string> = { vertigo: 'Add dizzy spell', headache: 'Add headache' };

/** `hasLog` is for a log that is on screen, and is opened from there. */
export function AddEntryCard({ date, hasLog }: { date: DateKey; hasLog: boolean }): ReactElement {
  const navigation = useStack();
  const choices = [
    ...KINDS.map((kind) => ({
      label: EPISODE_WORDS[kind],
      spoken: ADD_EPISODE[kind],
      accent: accents[kind],
      onPress: () => navigation.navigate('NewEpisode', { date, kind }),
    })),
    { label: 'Dose', spoken: 'Add dose', onPress: () => openSheet({ name: 'dose', date }) },
    {
      label: 'Warning sign',
      spoken: 'Add warning sign',
      onPress: () => openSheet({ name: 'warningSign', date }),
    },
    ...(hasLog
      ? []
      : [
          {
            label: 'Daily log',
            spoken: 'Add daily log',
            onPress: () => navigation.navigate('DailyLog', { date }),
          },
        ]),
  ];
  return (
    <Card title="Add to this day">
      <Row wrap>
        {choices.map((choice) => (
          <Chip key={choice.label} icon="add" {...choice} />
        ))}
      </Row>
    </Card>
  );
}
