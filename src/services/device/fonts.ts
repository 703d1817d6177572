import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { loadAsync } from 'expo-font';
import type { TextStyle } from 'react-native';
import type { Weight } from '@/constants/typography';
import { logged } from '@/services/failureLog';

const FILES: Record<Weight, number> = {
  regular: Inter_400Regular,
  semibold: Inter_600SemiBold,
  bold: Inter_700Bold,
};

export const fontStyle = (weight: Weight): TextStyle => ({ fontFamily: weight });

/** Resolves when text can be drawn. Without the fonts it is drawn in the system's. */
export const loadFonts = (): Promise<void> => loadAsync(FILES).catch(logged('loading the fonts'));
