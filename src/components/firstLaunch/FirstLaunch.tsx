import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { RestoreButton } from '@/components/backup/RestoreControls';
import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Box';
import { Button, IconButton } from '@/components/common/Button';
import { Icon, type IconName } from '@/components/common/Icon';
import { Screen } from '@/components/common/Screen';
import { EmergencyNumberField } from '@/components/emergency/EmergencyNumberField';
import { useEmergencyNumberForm } from '@/components/emergency/useEmergencyNumberForm';
import { ImportButton } from '@/components/import/ImportControls';
import { InstallFirstNote } from '@/components/install/InstallOffer';
import { PlaceChooser } from '@/components/weather/PlaceChooser';
import { accents } from '@/constants/colors';
import { size, space } from '@/constants/layout';
import { earlierOf } from '@/data/backup/carriedSettings';
import { KINDS } from '@/domain/records/records';
import type { Timestamp } from '@/domain/time/timestamps';
import { restoredStart } from '@/stores/backup/replacing';
import { now } from '@/stores/clock';
import { changeSettings } from '@/stores/diary/settings';
import { DISCLAIMER, KIND_WORDS, NO_ACCOUNT, USAGE_EXPLANATION } from '@/wording/labels';

interface StepProps {
  number: number;
  icon: IconName;
  title: string;
  text: string;
  footer: ReactNode;
  onBack?: () => void;
  children?: ReactNode;
}

/** Only while the step is in front, since a shortcut can open the timer over it. */
function useAndroidBack(onBack: (() => void) | undefined): void {
  const focused = useIsFocused();
  useEffect(() => {
    if (Platform.OS !== 'android' || !focused || !onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [focused, onBack]);
}

function Step({ number, icon, title, text, footer, onBack, children }: StepProps): ReactElement {
  useAndroidBack(onBack);
  return (
    <Screen footer={footer}>
      <Row gap="xs" style={onBack ? styles.back : styles.count}>
        {onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} />}
        <AppText variant="section" role={undefined}>
          Step {number} of 4
        </AppText>
      </Row>
      <View style={styles.above} />
      <Icon name={icon} size="huge" />
      <AppText variant="tabTitle" maxScale={1.4}>
        {title}
      </AppText>
      <AppText muted>{text}</AppText>
      {children}
      <View style={styles.below} />
    </Screen>
  );
}

export function FirstLaunch(): ReactElement {
  const [step, setStep] = useState(1);
  const [usageOptIn, setUsageOptIn] = useState(false);
  const [diaryStart, setDiaryStart] = useState<Timestamp>();
  useEffect(() => void restoredStart().then(setDiaryStart), [step]);
  const emergency = useEmergencyNumberForm();
  const next = (): void => setStep(step + 1);
  const back = (): void => setStep(step - 1);
  const chooseUsage = (send: boolean): void => {
    setUsageOptIn(send);
    next();
  };

  if (step === 1) {
    return (
      <Step
        key={step}
        number={step}
        icon="book-outline"
        title="A diary for vertigo and headaches"
        text={`${DISCLAIMER} ${NO_ACCOUNT}`}
        footer={
          <>
            <Button label="I understand" onPress={() => emergency.submit() && next()} />
            <RestoreButton />
          </>
        }
      >
        <InstallFirstNote />
        <EmergencyNumberField form={emergency} />
        <ImportButton />
      </Step>
    );
  }
  if (step === 2) {
    const answers = (
      <>
        <Button look="outline" label="Send" onPress={() => chooseUsage(true)} />
        <Button look="outline" label="Don't send" onPress={() => chooseUsage(false)} />
      </>
    );
    return (
      <Step
        key={step}
        number={step}
        icon="shield-checkmark-outline"
        title="Share anonymous usage data?"
        text={`${USAGE_EXPLANATION} You can change this in Settings.`}
        footer={answers}
        onBack={back}
      />
    );
  }
  if (step === 3) {
    return (
      <Step
        key={step}
        number={step}
        icon="location-outline"
        title="Where are you?"
        text="For the air-pressure forecast only. The place is rounded to about 10 km."
        footer={<Button look="quiet" label="Skip" onPress={next} />}
        onBack={back}
      >
        <PlaceChooser onChosen={next} />
      </Step>
    );
  }
  const modes = KINDS.map((mode) => (
    <Button
      key={mode}
      look="outline"
      label={KIND_WORDS[mode]}
      style={[styles.mode, { borderColor: accents[mode].fill, backgroundColor: accents[mode].tint }]}
      onPress={() => void changeSettings({ mode, usageOptIn, firstLaunchAt: earlierOf(now(), diaryStart) })}
    />
  ));
  return (
    <Step
      key={step}
      number={step}
      icon="swap-horizontal-outline"
      title="What will you log most?"
      text="Home starts in this mode. One tap switches it, and records of both are always kept."
      footer={modes}
      onBack={back}
    />
  );
}

const styles = StyleSheet.create({
  count: { marginTop: space.sm },
  // Where every other screen has its arrow.
  back: { marginLeft: -space.md, marginTop: -space.sm },
  above: { flexGrow: 1 },
  below: { flexGrow: 2 },
  mode: { minHeight: size.button + space.md },
});
