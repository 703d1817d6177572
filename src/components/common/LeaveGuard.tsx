import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface QuestionProps {
  message?: string;
  onStay: () => void;
  onLeave: () => void;
}

export function LeaveQuestion({
  message = 'What you changed here will be lost.',
  onStay,
  onLeave,
}: QuestionProps): ReactElement {
  return (
    <Dialog title="Leave without saving?" message={message} onClose={onStay}>
      <Button label="Keep editing" onPress={onStay} />
      <Button look="danger" label="Leave" onPress={onLeave} />
    </Dialog>
  );
}

/** Asks before a screen with unsaved changes is left. To leave after saving, render it clean first. */
export function LeaveGuard({ dirty, message }: { dirty: boolean; message?: string }): ReactElement | null {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction>();
  usePreventRemove(dirty, ({ data }) => setHeld(data.action));
  return held ? (
    <LeaveQuestion
      message={message}
      onStay={() => setHeld(undefined)}
      onLeave={() => navigation.dispatch(held)}
    />
  ) : null;
}
