-- An anonymous guest asks for this token before signing in, and gives it to finish_handover afterwards.
create function public.start_handover() returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  guest_id uuid := private.require_user();
  handover private.handovers;
begin
  perform private.allow_if((select u.is_anonymous from auth.users u where u.id = guest_id));

  insert into private.handovers values (guest_id, private.random_secret(), private.now() + interval '24 hours')
  on conflict (user_id) do update set
    token = case when handovers.expires_at > private.now() then handovers.token else excluded.token end,
    expires_at = excluded.expires_at
  returning * into handover;
  return jsonb_build_object('token', handover.token);
end $$;

grant execute on function public.start_handover to authenticated;
