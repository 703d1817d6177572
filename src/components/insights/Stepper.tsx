import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Box';
import { IconButton } from '@/components/common/Button';

interface Props {
  /** Names the buttons: "page" gives "Previous page" and "Next page". */
  unit: string;
  text: string;
  atFirst: boolean;
  atLast: boolean;
  onStep: (by: number) => void;
}

export function Stepper({ unit, text, atFirst, atLast, onStep }: Props): ReactElement {
  return (
    <Row gap="none">
      <IconButton
        icon="chevron-back"
        label={`Previous ${unit}`}
        disabled={atFirst}
        onPress={() => onStep(-1)}
      />
      <Column fill>
        <AppText variant="cardTitle" center digits maxScale={1.5} aria-live="polite">
          {text}
        </AppText>
      </Column>
      <IconButton icon="chevron-forward" label={`Next ${unit}`} disabled={atLast} onPress={() => onStep(1)} />
    </Row>
  );
}
