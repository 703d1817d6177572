/** In a new tab, where expo-linking would replace the app. The page is not told where its visitor came from. */
export const openWebPage = async (url: string): Promise<unknown> => window.open(url, '_blank', 'noreferrer');
