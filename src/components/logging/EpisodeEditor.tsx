import type { ReactElement, ReactNode } from 'react';
import { IconButton } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Form, SaveButton } from '@/components/common/Form';
import { Screen } from '@/components/common/Screen';
import { StoredText } from '@/components/common/StoredText';
import { colors } from '@/constants/colors';
import { EPISODE_WORDS } from '@/wording/labels';
import { patch } from '@/domain/records/edits';
import { coveredDates } from '@/domain/logging/episodes';
import { EpisodeDoses } from '@/components/medicines/EpisodeDoses';
import type { EpisodeForm } from './episodeForm';
import { EpisodeTimes } from './EpisodeTimes';
import { EpisodeTopics } from './EpisodeTopics';
import { LockedDateNote } from '@/components/access/LockedDateNote';
import { SeverityChoice } from './SeverityChoice';

interface Props {
  form: EpisodeForm;
  onSave: () => void;
  onDelete?: () => void;
  /** Above the fields. */
  children?: ReactNode;
}

/** Episode Details, for both kinds. Everything in it is optional. */
export function EpisodeEditor({ form, onSave, onDelete, children }: Props): ReactElement {
  const { episode, apply } = form;
  return (
    <Form>
      <Screen
        title={EPISODE_WORDS[episode.kind]}
        action={
          onDelete && (
            <IconButton icon="trash-outline" color={colors.redText} label="Delete" onPress={onDelete} />
          )
        }
        footer={<SaveButton onSave={onSave} />}
      >
        {children}
        <EpisodeTimes form={form} />
        <LockedDateNote date={coveredDates(episode).to} />
        <Card title="Severity">
          <SeverityChoice
            episode={episode}
            onChange={(severity) => apply(patch('episodes', episode, { severity }))}
          />
        </Card>
        <EpisodeTopics form={form} />
        <EpisodeDoses form={form} />
        <Card title="Notes">
          <StoredText
            hideLabel
            multiline
            label="Notes"
            value={episode.notes}
            onStore={(notes) => apply(patch('episodes', episode, { notes }))}
          />
        </Card>
      </Screen>
    </Form>
  );
}
