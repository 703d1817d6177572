import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { colors } from '@/constants/colors';
import { MAX_TEXT_SCALE, SECTION_LETTER_SPACING, typeStyles, type TypeVariant } from '@/constants/typography';
import { fontStyle } from '@/services/device/fonts';
import { scaledLength } from '@/services/device/textScale';

export interface AppTextProps extends TextProps {
  variant?: TypeVariant;
  color?: string;
  /** The quieter text colour. */
  muted?: boolean;
  center?: boolean;
  /** Digits of one width, for times and counts. */
  digits?: boolean;
  /** How far the user's text size may enlarge it, where 200% cannot fit. */
  maxScale?: number;
}

const HEADINGS: readonly TypeVariant[] = ['tabTitle', 'screenTitle', 'section'];

function makeTextStyle(variant: TypeVariant, maxScale: number): TextStyle {
  const { size, line, weight } = typeStyles[variant];
  return {
    ...fontStyle(weight),
    fontSize: scaledLength(size, maxScale),
    lineHeight: scaledLength(line, maxScale),
  };
}

const madeStyles: Record<string, TextStyle> = {};

/** Made once and registered, which in a browser gives a class in place of styles on each element. */
export const textStyle = (variant: TypeVariant, maxScale = MAX_TEXT_SCALE): TextStyle =>
  (madeStyles[`${variant} ${maxScale}`] ??= StyleSheet.create({
    text: makeTextStyle(variant, maxScale),
  }).text);

/** All text goes through this, so that sizes come from the type scale. */
export function AppText({
  variant = 'body',
  color,
  muted,
  center,
  digits,
  maxScale = MAX_TEXT_SCALE,
  style,
  ...rest
}: AppTextProps): ReactElement {
  const section = variant === 'section';
  return (
    <Text
      role={HEADINGS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={maxScale}
      style={[
        styles.text,
        textStyle(variant, maxScale),
        section && styles.section,
        muted && styles.muted,
        color !== undefined && { color },
        center && styles.center,
        digits && styles.digits,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: { color: colors.text, maxWidth: '100%' },
  muted: { color: colors.secondary },
  section: { color: colors.goldText, letterSpacing: SECTION_LETTER_SPACING, textTransform: 'uppercase' },
  center: { textAlign: 'center' },
  digits: { fontVariant: ['tabular-nums'] },
});
