import type { ReactElement, ReactNode } from 'react';
import { LockedDateNote } from '@/components/access/LockedDateNote';
import { AfterPaint } from '@/components/common/AfterPaint';
import { IconButton } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Form, SaveButton } from '@/components/common/Form';
import { Screen } from '@/components/common/Screen';
import { EpisodeDoses } from '@/components/medicines/EpisodeDoses';
import { OnsetPressure } from '@/components/weather/OnsetPressure';
import { colors } from '@/constants/colors';
import { coveredDates } from '@/domain/logging/episodes';
import { patch } from '@/domain/records/edits';
import type { Episode } from '@/domain/records/records';
import { EPISODE_WORDS } from '@/wording/labels';
import type { EpisodeForm } from './episodeForm';
import { EpisodeTimes } from './EpisodeTimes';
import { EpisodeTopics } from './EpisodeTopics';
import { NotesCard } from './NotesCard';
import { OverlapNote } from './OverlapNote';
import { SameAsLastTime } from './SameAsLastTime';

interface Props {
  form: EpisodeForm;
  onSave: () => void;
  onDelete: () => void;
  /** Under the doses. */
  children?: ReactNode;
}

/** Episode Details, for both kinds. Everything in it is optional. */
export function EpisodeEditor({ form, onSave, onDelete, children }: Props): ReactElement {
  const { episode, apply } = form;
  const change = (fields: Partial<Episode>): void => apply(patch('episodes', episode, fields));
  return (
    <Form>
      <Screen
        title={EPISODE_WORDS[episode.kind]}
        action={<IconButton icon="trash-outline" color={colors.redText} label="Delete" onPress={onDelete} />}
        footer={<SaveButton onSave={onSave} />}
      >
        <EpisodeTimes form={form} />
        <OverlapNote episode={episode} />
        <LockedDateNote date={coveredDates(episode).to} />
        <SameAsLastTime episode={episode} onChange={change} />
        <AfterPaint>
          <EpisodeTopics episode={episode} onChange={change} />
          <Card title="Medicines taken">
            <EpisodeDoses form={form} inFull />
            {children}
          </Card>
          <NotesCard value={episode.notes} onStore={(notes) => change({ notes })} />
          <OnsetPressure hpa={episode.pressureHpa} />
        </AfterPaint>
      </Screen>
    </Form>
  );
}
