-- Also takes up the caller's invitations. Until then an owner cannot tell whether an address has an account.
create function public.list_branches() returns jsonb
language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
declare
  email text := private.verified_email();
begin
  perform private.allow_if(email is not null);
  perform private.ensure_profile();

  with taken as (delete from private.invitations i where i.email = email returning *)
  insert into public.staff_members as s
  select taken.branch_id, auth.uid(), taken.role, private.now() from taken where taken.expires_at > private.now()
  on conflict (branch_id, user_id) do update set role = 'owner' where excluded.role = 'owner';

  return (
    select coalesce(jsonb_agg(private.branch_reply(s.branch_id) order by s.added_at, s.branch_id), '[]')
    from public.staff_members s where s.user_id = auth.uid()
      and (s.role = 'owner' or (select b.archived_at is null from public.branches b where b.id = s.branch_id))
  );
end $$;

grant execute on function public.list_branches to authenticated;
