import { createActorContext } from '@xstate/react';
import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '../../ui/button';
import { type Command, consoleMachine } from './console-machine';

export const ConsoleActor = createActorContext(consoleMachine);

interface Props extends Omit<ButtonProps, 'onPress'> {
  command: Command;
  onSent?: () => void;
}

/** A button that is disabled offline, and held while a command like its own is under way. */
export function CommandButton({ command, onSent, disabled, held, ...button }: Props): ReactElement {
  const actor = ConsoleActor.useActorRef();
  const isLive = ConsoleActor.useSelector((state) => state.matches('live'));
  const isUnderWay = ConsoleActor.useSelector(({ context }) =>
    context.underWay.some(({ name }) => name === command.name),
  );

  function send(): void {
    actor.send({ type: 'act', command });
    onSent?.();
  }
  return <Button {...button} disabled={disabled || !isLive} held={held || isUnderWay} onPress={send} />;
}
