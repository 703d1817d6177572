import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { Choice, Scale } from '@/components/common/Choice';
import { EarScales } from '@/components/logging/EarScales';
import { accents } from '@/constants/colors';
import { DAY_FLAG_WORDS } from '@/wording/dailyLog';
import { size, space } from '@/constants/layout';
import { ACTIVITY_TITLE, ACTIVITY_WORDS, PERIOD_WORDS, SEVERITY_WORDS } from '@/wording/labels';
import { HABITS, noToTheRest, type DayFlag } from '@/domain/logging/dailyLog';
import { PERIODS, SEVERITIES, type DailyLog, type Period } from '@/domain/records/records';
import { hapticTick } from '@/services/device/haptics';
import { HeadacheRating } from './HeadacheRating';
import { SleepStepper } from './SleepStepper';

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
const YES_NO = { yes: 'Yes', no: 'No' };
const ANSWERS = ['yes', 'no'] as const;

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

/** Yes and No are each a tap of their own: a switch that is off would pass for an answer. */
export function FlagQuestions({
  log,
  onAnswer,
  flags,
}: QuestionProps & { flags: readonly DayFlag[] }): ReactElement {
  return (
    <Column gap="sm">
      {flags.map((flag) => (
        <Row key={flag} spread wrap>
          <AppText variant="label" style={styles.question}>
            {DAY_FLAG_WORDS[flag].yes}
          </AppText>
          <View style={styles.answers}>
            <Choice
              subject={DAY_FLAG_WORDS[flag].yes}
              options={ANSWERS}
              words={YES_NO}
              value={ANSWERS.find((answer) => log[flag] === (answer === 'yes'))}
              onChange={(answer) => setting(onAnswer, flag)(answer && answer === 'yes')}
            />
          </View>
        </Row>
      ))}
    </Column>
  );
}

export function LifestyleQuestions({ log, onAnswer }: QuestionProps): ReactElement {
  const denyTheRest = (): void => {
    hapticTick();
    onAnswer((current) => noToTheRest(current, HABITS));
  };
  return (
    <>
      <SleepStepper hours={log.sleepHours} onChange={setting(onAnswer, 'sleepHours')} />
      <Scale title="Stress" value={log.stress} onChange={setting(onAnswer, 'stress')} />
      <FlagQuestions log={log} onAnswer={onAnswer} flags={HABITS} />
      <Button look="outline" label="None of these" onPress={denyTheRest} />
      <AppText variant="caption" muted center>
        Answers No to those you have left blank.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  question: { flexGrow: 1 },
  answers: { minWidth: 2 * (size.target + space.lg) },
});
