// A phone's app is whole once it is installed, and its store brings the updates.
export const keepOffline = (): void => undefined;

export const reloadIfRebuilt = async (): Promise<void> => undefined;

export const needsHttps = false;
