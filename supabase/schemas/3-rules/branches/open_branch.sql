-- A new branch of the caller's business, with its main line. With no name of its own it takes `default_name`.
create function private.open_branch(id uuid, business_id uuid, settings jsonb, default_name text) returns void
language plpgsql set search_path = '' as $$
#variable_conflict use_variable
declare
  moment timestamptz := private.now();
  created public.branches;
  name text;
begin
  settings := coalesce(settings, '{}');
  if jsonb_typeof(settings) <> 'object' then
    raise 'invalid_input';
  end if;

  insert into public.branches (id, business_id, name_en, join_code, created_at)
  values (id, business_id, '', private.random_join_code(), moment)
  returning * into created;
  insert into public.lines (branch_id, is_main, created_at) values (id, true, moment);
  insert into public.staff_members values (id, auth.uid(), 'owner', moment);

  -- A bare `name` is filed under its script.
  name := coalesce(
    private.parse_text(settings ->> 'name', 80, 'branch_name_too_long'),
    case when not settings ?| '{name_en,name_ar}' then default_name end
  );
  created.name_en := case when name !~ '[\u0600-\u06ff]' then name end;
  created.name_ar := case when name ~ '[\u0600-\u06ff]' then name end;
  perform private.save_branch_settings(created, settings - 'name');
end $$;
