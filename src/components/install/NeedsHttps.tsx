import type { ReactElement } from 'react';
import { Trouble } from '@/components/recovery/Trouble';

export const NeedsHttps = (): ReactElement => (
  <Trouble
    title="This diary needs HTTPS"
    message="A browser cannot keep records safely for a page on plain HTTP. Open it at an address that starts with https://, or on the computer that serves it."
  />
);
