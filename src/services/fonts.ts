import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { FontDisplay, loadAsync } from 'expo-font';
import { Platform } from 'react-native';
import type { Weight } from '@/constants/typography';

const face = (uri: number): { uri: number; display: FontDisplay } => ({ uri, display: FontDisplay.SWAP });

export const fontFamily = (weight: Weight): string =>
  Platform.select({ web: `Inter-${weight}, system-ui, sans-serif`, default: `Inter-${weight}` });

/** Resolves when text can be drawn: on phones once the fonts are in, in a browser at once, since it swaps them in. */
export async function loadFonts(): Promise<void> {
  const loading = loadAsync({
    'Inter-regular': face(Inter_400Regular),
    'Inter-semibold': face(Inter_600SemiBold),
    'Inter-bold': face(Inter_700Bold),
    ...Ionicons.font,
  }).catch(() => undefined);
  if (Platform.OS !== 'web') await loading;
}
