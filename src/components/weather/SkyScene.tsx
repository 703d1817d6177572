import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '@/constants/colors';
import { RAIN_COLOR, SNOW_COLOR, skyColors } from '@/constants/skyColors';
import type { Daylight } from '@/domain/weather/daylight';
import type { Conditions } from '@/domain/wire';

// The scene is drawn wider than any card, and cropped at both sides.
const WIDTH = 480;
const HEIGHT = 128;

const CLOUD = 'M15 40a13 13 0 0 1-1-26 19 19 0 0 1 35-6 14 14 0 0 1 21 9 11.5 11.5 0 0 1-2 23z';
const MOON = 'M4-17a17.5 17.5 0 1 0 13 24A15 15 0 0 1 4-17z';
const RAINDROP = 'M0-4.5Q2.8-.5 2.8 1.2a2.8 2.8 0 0 1-5.6 0Q-2.8-.5 0-4.5z';
const FAR_HILL = 'M0 104Q70 82 150 100T310 104T480 90V129H0z';
const NEAR_HILL = 'M0 112Q110 128 230 114T480 116V129H0z';

type Spot = readonly [x: number, y: number, size: number];

// prettier-ignore
const STARS: Spot[] = [[40, 30, 1], [84, 58, 0.8], [118, 22, 1.2], [152, 66, 0.8], [180, 36, 1], [214, 14, 0.8],
  [286, 18, 0.9], [318, 48, 1.2], [352, 20, 0.8], [378, 62, 1], [430, 34, 1.1]];
// prettier-ignore
const FALLING: Spot[] = [[142, 66, 0.8], [163, 74, 0.8], [212, 80, 1], [230, 91, 1], [246, 78, 1], [264, 89, 1],
  [282, 79, 1], [322, 66, 0.8], [342, 73, 0.8]];
// prettier-ignore
const FAR_CLOUDS: Spot[] = [[120, 22, 0.8], [296, 18, 0.9], [18, 34, 0.6], [404, 36, 0.6]];

const placed = ([x, y, size]: Spot): string => `translate(${x} ${y}) scale(${size})`;

/** A still picture of the sky. The words under it say the same. */
export function SkyScene({
  conditions,
  daylight,
}: {
  conditions: Conditions;
  daylight: Daylight;
}): ReactElement {
  const palette = skyColors[daylight];
  const overcast = conditions === 'cloudy' || conditions === 'rain' || conditions === 'snow';
  const open = conditions === 'clear' || conditions === 'partlyCloudy';
  const [overhead, horizon] = overcast ? palette.overcast : palette.open;
  const night = daylight === 'night';
  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Defs>
          <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={overhead} />
            <Stop offset="0.85" stopColor={horizon} />
          </LinearGradient>
          <RadialGradient id="glow">
            <Stop offset="0" stopColor={palette.light} stopOpacity={night ? 0.14 : 0.4} />
            <Stop offset="1" stopColor={palette.light} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={WIDTH} height={HEIGHT} fill="url(#sky)" />
        {open && (
          <G fill={palette.light}>
            {night && STARS.map(([x, y, r]) => <Circle key={x} cx={x} cy={y} r={r} opacity={0.7} />)}
            <G transform={placed([WIDTH / 2, daylight === 'twilight' ? 98 : 48, 1])}>
              <Circle r={60} fill="url(#glow)" />
              {night ? <Path d={MOON} /> : <Circle r={19} />}
            </G>
          </G>
        )}
        {(overcast || conditions === 'partlyCloudy') && (
          <>
            {FAR_CLOUDS.slice(0, overcast ? undefined : 1).map((spot) => (
              <Path key={spot[0]} d={CLOUD} transform={placed(spot)} fill={palette.farCloud} />
            ))}
            <Path
              d={CLOUD}
              transform={placed(overcast ? [194, 18, 1.25] : [236, 42, 0.9])}
              fill={palette.nearCloud}
            />
          </>
        )}
        {conditions === 'rain' &&
          FALLING.map((spot) => (
            <Path key={spot[0]} d={RAINDROP} transform={placed(spot)} fill={RAIN_COLOR} opacity={0.75} />
          ))}
        {conditions === 'snow' &&
          FALLING.map(([x, y, size]) => <Circle key={x} cx={x} cy={y} r={2.6 * size} fill={SNOW_COLOR} />)}
        <Path d={FAR_HILL} fill={palette.farHill} />
        <Path d={NEAR_HILL} fill={colors.card} />
      </Svg>
    </View>
  );
}
