import { useLingui } from '@lingui/react/macro';
import { useMachine } from '@xstate/react';
import type { ReactElement } from 'react';
import type { Ticket } from '../../api/contract';
import { useFormat } from '../../i18n/use-format';
import { Announcement } from '../../ui/announcement';
import { Failed, Loading } from '../../ui/message';
import { Screen } from '../../ui/screen';
import { PaletteContext, usePalette } from '../../ui/theme';
import { palettes } from '../../ui/tokens';
import { CalledTicket } from './called-ticket';
import { TicketActions } from './ticket-actions';
import { TicketEnding } from './ticket-ending';
import { ticketMachine } from './ticket-machine';
import { OfflineNotice, WaitingNotice } from './ticket-notice';
import { WaitingTicket } from './waiting-ticket';

/** Where the guest stands, in one line for the tab's title and for screen readers. */
function useSummary(ticket: Ticket | undefined): string {
  const { t } = useLingui();
  const { digits, duration } = useFormat();
  if (!ticket) return '';

  const number = digits(ticket.number);
  if (ticket.state === 'called')
    return ticket.arrived_at ? t`You’re checked in` : t`Number ${number}, you’re being called`;
  const [position, wait] = [digits(ticket.position ?? ''), duration(ticket.wait_minutes ?? 0)];
  return t`Position ${position} in line, about ${wait}`;
}

export function TicketScreen({ secret }: { secret: string }): ReactElement {
  const [state, send] = useMachine(ticketMachine, { input: { secret } });
  const { ticket, problem, updatedAt, request } = state.context;
  const palette = usePalette();
  const summary = useSummary(ticket);

  if (!ticket) return <Screen>{problem ? <Failed code={problem} /> : <Loading />}</Screen>;
  if (state.matches({ lifecycle: 'ended' })) {
    return (
      <Screen>
        <TicketEnding ticket={ticket} />
      </Screen>
    );
  }

  const isCalled = state.matches({ lifecycle: 'called' });
  const footer = !ticket.arrived_at && (
    <TicketActions
      // A call closes the question of leaving, which would hide it.
      key={ticket.state}
      failed={request?.refusal ? request.action : undefined}
      ticket={ticket}
      offline={problem !== undefined}
      sending={state.matches({ request: 'sending' }) ? request?.action : undefined}
      onAction={(action) => send({ type: 'act', action })}
    />
  );

  return (
    <PaletteContext.Provider value={isCalled ? palettes.called : palette}>
      <Screen tabTitle={summary} footer={footer}>
        {problem && <OfflineNotice updatedAt={updatedAt} />}
        {isCalled ? <CalledTicket ticket={ticket} /> : <WaitingTicket ticket={ticket} />}
        {!isCalled && !problem && <WaitingNotice ticket={ticket} />}
        <Announcement>{summary}</Announcement>
      </Screen>
    </PaletteContext.Provider>
  );
}
