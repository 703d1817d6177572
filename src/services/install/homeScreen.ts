/** The browser's own question, Safari's two steps, or the browser's menu. */
export type InstallWay = 'prompt' | 'iphone' | 'menu';

// A phone's app is on the Home Screen already.
export const installWay = (): InstallWay | undefined => undefined;

export const onInstallWay =
  (_listener: () => void): (() => void) =>
  () =>
    undefined;

export const listenForInstall = (): void => undefined;

export const promptInstall = async (): Promise<void> => undefined;
