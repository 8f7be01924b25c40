create function public.create_business(name text, branch jsonb default '{}', request_id text default null)
returns jsonb
language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
declare
  email text := private.verified_email();
  moment timestamptz := private.now();
  request record;
  business_id uuid;
  created public.branches;
begin
  perform private.allow_if(email is not null);
  if not exists (select from private.allowed_owners o where o.email in (email, '*')) then
    raise insufficient_privilege using message = 'not_allowed', hint = 'owner_not_listed';
  end if;

  name := private.parse_text(name, 80, 'business_name_too_long');
  if name is null then
    raise 'business_name_required';
  end if;
  branch := coalesce(branch, '{}');
  if jsonb_typeof(branch) <> 'object' then
    raise 'invalid_input';
  end if;

  request := private.claim_request(request_id, 'create_business', null, gen_random_uuid());
  if request.is_repeat then
    return private.branch_reply(request.result_id);
  end if;

  perform private.ensure_profile();
  insert into public.businesses as z (owner_id, name, created_at) values (auth.uid(), name, moment)
  returning z.id into business_id;
  insert into public.branches (id, business_id, name_en, join_code, created_at)
  values (request.result_id, business_id, name, private.random_join_code(), moment)
  returning * into created;
  insert into public.lines (branch_id, is_main, created_at) values (created.id, true, moment);
  insert into public.staff_members values (created.id, auth.uid(), 'owner', moment);

  -- A bare `name` is filed under its script. With no name at all, the branch takes the business's.
  name := coalesce(
    private.parse_text(branch ->> 'name', 80, 'branch_name_too_long'),
    case when not branch ?| '{name_en,name_ar}' then name end
  );
  created.name_en := case when name !~ '[\u0600-\u06ff]' then name end;
  created.name_ar := case when name ~ '[\u0600-\u06ff]' then name end;
  perform private.save_branch_settings(created, branch - 'name');
  return private.branch_reply(created.id);
end $$;

grant execute on function public.create_business to authenticated;
