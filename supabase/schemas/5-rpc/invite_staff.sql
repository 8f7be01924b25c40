create function public.invite_staff(branch_id uuid, email text, role text default 'staff', request_id text default null)
returns void
language plpgsql security definer set search_path = '' as $$
begin
  perform private.lock_branch_as('owner', branch_id);
  if private.is_new_request(request_id, 'invite_staff', branch_id) then
    insert into private.invitations values (
      branch_id,
      private.parse_email(email),
      private.parse_choice(role, '{owner,staff}', 'invalid_role')::public.staff_role,
      auth.uid(),
      private.now() + interval '14 days'
    )
    on conflict on constraint invitations_pkey
    do update set role = excluded.role, invited_by = excluded.invited_by, expires_at = excluded.expires_at;
  end if;
end $$;

grant execute on function public.invite_staff to authenticated;
