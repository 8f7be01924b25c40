create function public.submit_feedback(
  ticket_id uuid, stars text, comment text default null, request_id text default null
) returns jsonb
language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
declare
  ticket public.tickets := private.lock_ticket_as('holder', ticket_id);
begin
  if private.is_new_request(request_id, 'submit_feedback', ticket_id) then
    if ticket.state <> 'served' or ticket.replaced_by is not null then
      raise 'ticket_not_served';
    elsif not private.is_recent(ticket) then
      raise 'feedback_too_late';
    end if;

    insert into public.feedback (ticket_id, branch_id, author_id, stars, comment, created_at) values (
      ticket_id, ticket.branch_id, auth.uid(), private.parse_number(stars, 1, 5, 'invalid_stars'),
      private.parse_text(comment, 500, 'comment_too_long'), private.now()
    ) on conflict do nothing;
    if not found then
      raise 'feedback_already_given';
    end if;
  end if;
  return (select to_jsonb(f) - 'author_id' from public.feedback f where f.ticket_id = ticket_id);
end $$;

grant execute on function public.submit_feedback to authenticated;
