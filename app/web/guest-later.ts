export * from '../src/features/join/join-api';
export { TicketScreen } from '../src/features/ticket/ticket-screen';
