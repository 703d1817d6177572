import { useEffect, useRef, type ReactElement } from 'react';
import { announce } from '@/services/device/screenReader';
import { AppText, type AppTextProps } from './AppText';

/** A value that a screen reader says again when it changes. On a phone, `Text` ignores `aria-live`. */
export function LiveText({ children, ...rest }: AppTextProps & { children: string }): ReactElement {
  const said = useRef(children);
  useEffect(() => {
    if (children !== said.current) announce(children);
    said.current = children;
  }, [children]);
  return (
    <AppText aria-live="polite" {...rest}>
      {children}
    </AppText>
  );
}
