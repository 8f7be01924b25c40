import { useLingui } from '@lingui/react/macro';
import { useFocusEffect } from '@react-navigation/native';
import { ScanLine, Store } from 'lucide';
import { type ReactElement, useCallback, useState } from 'react';
import { heldTickets } from '../../api/held-tickets';
import { recheckTicket } from '../../api/recheck-ticket';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/button';
import { Message } from '../../ui/message';
import { PressableCard } from '../../ui/pressable-card';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

interface Props {
  onTicket: (secret: string) => void;
  onBusinessMode: () => void;
}

export function HomeScreen({ onTicket, onBusinessMode }: Props): ReactElement {
  const { t } = useLingui();
  const { digits, venueName } = useFormat();
  const [held, setHeld] = useState(heldTickets);
  useFocusEffect(
    useCallback(() => {
      setHeld(heldTickets());
      void Promise.all(heldTickets().map(recheckTicket)).then(() => setHeld(heldTickets()));
    }, []),
  );

  const footer = (
    <>
      <Text ink="muted" centred>{t`Do you run a queue?`}</Text>
      <Button large kind="secondary" icon={Store} label={t`Business mode`} onPress={onBusinessMode} />
    </>
  );

  return (
    <Screen footer={footer}>
      {held.length === 0 ? (
        <Message icon={ScanLine} title={t`Wait anywhere`} detail={t`Scan a venue's code to join its line.`} />
      ) : (
        <Text variant="title" headingLevel={1}>{t`Your tickets`}</Text>
      )}
      {held.map(({ secret, ticket }) => {
        const number = digits(ticket.number);
        return (
          <PressableCard key={secret} onPress={() => onTicket(secret)}>
            <Text variant="label" ink="muted">
              {venueName(ticket.venue)}
            </Text>
            <Text variant="title">{t`Number ${number}`}</Text>
            {ticket.state === 'no_show' && <Text ink="warning">{t`You missed your turn`}</Text>}
          </PressableCard>
        );
      })}
    </Screen>
  );
}
