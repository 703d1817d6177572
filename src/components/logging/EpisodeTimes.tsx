import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { MomentField } from '@/components/common/MomentField';
import { durationSec, likelyEnd } from '@/domain/episodes';
import { formatDurationInUnits } from '@/domain/formats';
import type { EpisodeForm } from '@/hooks/useEpisodeForm';
import { now } from '@/stores/clock';

export function EpisodeTimes({
  form: { episode, errors, change },
  isNew,
}: {
  form: EpisodeForm;
  isNew: boolean;
}): ReactElement {
  const [endAdded, setEndAdded] = useState(false);
  const seconds = durationSec(episode);
  const withSeconds = episode.kind === 'vertigo';
  const addEnd = (): void => {
    setEndAdded(true);
    change({ endedAt: likelyEnd(episode, now()), endUnknown: undefined });
  };
  return (
    <Card
      title="When"
      aside={seconds === undefined || seconds < 0 ? undefined : `Lasted ${formatDurationInUnits(seconds)}`}
      style={{ gap: 0 }}
    >
      <MomentField
        label="Start"
        startOpen={isNew}
        withSeconds={withSeconds}
        value={episode.startedAt}
        error={errors.start}
        onChange={(startedAt) => change({ startedAt })}
      />
      {episode.endedAt ? (
        <MomentField
          label="End"
          startOpen={endAdded}
          withSeconds={withSeconds}
          value={episode.endedAt}
          error={errors.end}
          onChange={(endedAt) => change({ endedAt })}
        >
          <Button look="quiet" label="Remove the end" onPress={() => change({ endedAt: undefined })} />
        </MomentField>
      ) : (
        <Row spread wrap>
          <AppText variant="label">End</AppText>
          <Button look="quiet" icon="add" label="Add an end" onPress={addEnd} />
        </Row>
      )}
    </Card>
  );
}
