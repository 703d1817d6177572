import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AfterPaint } from '@/components/common/AfterPaint';
import { Contained } from '@/components/common/Contained';
import { ModeSwitch } from '@/components/common/ModeSwitch';
import { Screen } from '@/components/common/Screen';
import { WhileInFront } from '@/components/common/WhileInFront';
import { LogButton } from '@/components/home/LogButton';
import { QuickActions } from '@/components/home/QuickActions';
import { TodayCard } from '@/components/home/TodayCard';
import { size } from '@/constants/layout';
import type { Kind } from '@/domain/records/records';
import { useSetting } from '@/hooks/useSetting';
import { changeSettings } from '@/stores/diary/settings';
import { laterPart } from '../navigation/later';

const PressureStrip = laterPart((code) => code.PressureStrip);
const HomeExtras = laterPart((code) => code.HomeExtras);

function UnderTheButton({ mode }: { mode: Kind }): ReactElement {
  return (
    <WhileInFront>
      <Contained during="showing Home">
        <TodayCard mode={mode} />
        <QuickActions />
        {/* What a tap adds comes after the controls, so that none of them moves. */}
        <HomeExtras />
      </Contained>
    </WhileInFront>
  );
}

export function HomeScreen(): ReactElement {
  const mode = useSetting('mode');
  return (
    <Screen tab>
      <View style={{ height: size.pressureStrip }}>
        <Contained quiet during="showing the pressure on Home">
          <PressureStrip />
        </Contained>
      </View>
      <ModeSwitch value={mode} onChange={(next) => void changeSettings({ mode: next })} />
      <LogButton kind={mode} />
      <AfterPaint>
        <UnderTheButton mode={mode} />
      </AfterPaint>
    </Screen>
  );
}
