import type { ReactElement } from 'react';
import { Trouble } from '@/components/recovery/Trouble';

export const crashScreen = (retry: () => void): ReactElement => (
  <Trouble title="This screen could not be shown" message="Your records are not affected." onRetry={retry} />
);
