import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { AppText } from './AppText';
import { Column, Row } from './Box';
import { Icon } from './Icon';
import { Tap } from './Tap';

interface Props extends ViewProps {
  title?: string;
  /** A few quiet words beside the title. */
  aside?: string;
}

export function Card({ title, aside, style, children, ...rest }: Props): ReactElement {
  return (
    <Column style={[styles.card, style]} {...rest}>
      {title !== undefined && (
        <Row spread wrap>
          <AppText variant="cardTitle" role="heading">
            {title}
          </AppText>
          {aside !== undefined && (
            <AppText variant="small" muted>
              {aside}
            </AppText>
          )}
        </Row>
      )}
      {children}
    </Column>
  );
}

interface FoldProps {
  title: string;
  /** What is chosen inside, shown while folded. */
  summary?: string;
  startOpen?: boolean;
  onToggle?: (open: boolean) => void;
  children: ReactNode;
}

/** A card for a rarer topic, which opens on a tap. */
export function FoldCard({ title, summary, startOpen = false, onToggle, children }: FoldProps): ReactElement {
  const [open, setOpen] = useState(startOpen);
  const shownSummary = open ? '' : summary;
  return (
    <Column gap="none" style={[styles.card, styles.fold]}>
      <Tap
        label={shownSummary ? `${title}: ${shownSummary}` : title}
        aria-expanded={open}
        onPress={() => {
          setOpen(!open);
          onToggle?.(!open);
        }}
        style={styles.foldHead}
      >
        <Column gap="none" fill>
          <AppText variant="cardTitle">{title}</AppText>
          {shownSummary ? (
            <AppText variant="small" muted numberOfLines={2}>
              {shownSummary}
            </AppText>
          ) : null}
        </Column>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} color={colors.secondary} />
      </Tap>
      {open && <Column style={styles.foldBody}>{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.cardEdge,
    borderWidth: 1,
    borderRadius: radius.card,
    padding: space.lg,
  },
  fold: { padding: 0 },
  foldHead: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.card,
  },
  foldBody: { padding: space.lg, paddingTop: 0 },
});
