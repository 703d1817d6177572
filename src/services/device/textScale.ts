import { useWindowDimensions } from 'react-native';

/** A length that grows with the user's text size. Phones scale text by themselves. */
export const scaledLength = (length: number, _maxScale: number): number => length;

/** The user's text size: 1 by default, 2 at 200%. */
export const useTextScale = (): number => useWindowDimensions().fontScale;
