import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { Choice, Scale } from '@/components/common/Choice';
import { EarScales } from '@/components/logging/EarScales';
import { accents } from '@/constants/colors';
import { HABITS, noToTheRest, type DayFlag } from '@/domain/logging/dailyLog';
import { MOST_FACTORS } from '@/domain/logging/ownChips';
import { PERIODS, SEVERITIES, type DailyLog, type Period } from '@/domain/records/records';
import { useSetting } from '@/hooks/useSetting';
import { hapticTick } from '@/services/device/haptics';
import { DAY_FLAG_WORDS } from '@/wording/dailyLog';
import { ACTIVITY_TITLE, ACTIVITY_WORDS, PERIOD_WORDS, SEVERITY_WORDS } from '@/wording/labels';
import { HeadacheRating } from './HeadacheRating';
import { NewFactor } from './NewFactor';
import { SleepStepper } from './SleepStepper';
import { YesOrNo } from './YesOrNo';

export interface QuestionProps {
  log: DailyLog;
  /** Takes the change alone, so that answers given elsewhere meanwhile are kept. */
  onAnswer: (update: (log: DailyLog) => DailyLog) => void;
}

const PERIOD_HOURS: Record<Period, string> = {
  morning: 'Midnight to noon',
  afternoon: 'Noon to six',
  night: 'Six to midnight',
};

const setting =
  <K extends keyof DailyLog>(onAnswer: QuestionProps['onAnswer'], name: K) =>
  (value: DailyLog[K]): void =>
    onAnswer((log) => ({ ...log, [name]: value }));

export function VertigoQuestions({ log, onAnswer }: QuestionProps): ReactElement {
  return (
    <>
      <Scale title="Dizziness" value={log.dizziness} onChange={setting(onAnswer, 'dizziness')} />
      <Scale title="Distress" value={log.distress} onChange={setting(onAnswer, 'distress')} />
      <Scale
        title={ACTIVITY_TITLE}
        words={ACTIVITY_WORDS}
        value={log.activity}
        onChange={setting(onAnswer, 'activity')}
      />
    </>
  );
}

export function EarQuestions({ log, onAnswer }: QuestionProps): ReactElement {
  return (
    <EarScales
      ears={log}
      onChange={(side, symptom, level) =>
        onAnswer((current) => ({ ...current, [side]: { ...current[side], [symptom]: level } }))
      }
    />
  );
}

export function HeadacheQuestions({ log, onAnswer }: QuestionProps): ReactElement {
  return (
    <>
      <HeadacheRating value={log.headacheLevel} onChange={setting(onAnswer, 'headacheLevel')} />
      {PERIODS.map((period) => (
        <Column key={period} gap="sm">
          <Row spread wrap gap="xs">
            <AppText variant="label">{PERIOD_WORDS[period]} pain</AppText>
            <AppText variant="small" muted>
              {PERIOD_HOURS[period]}
            </AppText>
          </Row>
          <Choice
            subject={`${PERIOD_WORDS[period]} pain`}
            options={SEVERITIES}
            words={SEVERITY_WORDS}
            accent={accents.headache}
            value={log.headachePeriods?.[period]}
            onChange={(mark) =>
              onAnswer((current) => ({
                ...current,
                headachePeriods: { ...current.headachePeriods, [period]: mark },
              }))
            }
          />
        </Column>
      ))}
    </>
  );
}

export function FlagQuestions({
  log,
  onAnswer,
  flags,
}: QuestionProps & { flags: readonly DayFlag[] }): ReactElement {
  return (
    <Column gap="sm">
      {flags.map((flag) => (
        <YesOrNo
          key={flag}
          question={DAY_FLAG_WORDS[flag].yes}
          value={log[flag]}
          onChange={setting(onAnswer, flag)}
        />
      ))}
    </Column>
  );
}

export function LifestyleQuestions({ log, onAnswer }: QuestionProps): ReactElement {
  const own = useSetting('customFactors');
  // A factor that has since been removed is still shown on a day that answered it.
  const [answered] = useState(Object.keys(log.factors ?? {}));
  const factors = [...new Set([...own, ...answered])];
  const denyTheRest = (): void => {
    hapticTick();
    onAnswer((current) => noToTheRest(current, own));
  };
  return (
    <>
      <SleepStepper hours={log.sleepHours} onChange={setting(onAnswer, 'sleepHours')} />
      <Scale title="Stress" value={log.stress} onChange={setting(onAnswer, 'stress')} />
      <FlagQuestions log={log} onAnswer={onAnswer} flags={HABITS} />
      {factors.map((name) => (
        <YesOrNo
          key={name}
          question={name}
          value={log.factors?.[name]}
          onChange={(answer) =>
            onAnswer((current) => ({ ...current, factors: { ...current.factors, [name]: answer } }))
          }
        />
      ))}
      <Button look="outline" label="None of these" onPress={denyTheRest} />
      <AppText variant="caption" muted center>
        Answers No to those you have left blank.
      </AppText>
      {own.length < MOST_FACTORS && (
        <NewFactor asked={[...own, ...HABITS.map((habit) => DAY_FLAG_WORDS[habit].yes)]} />
      )}
    </>
  );
}
