-- The estimate's method: minutes at a position, before rounding.
create function private.exact_wait(line_id uuid, "position" integer) returns numeric
language plpgsql stable set search_path = '' as $$
begin
  return (
    select "position" * coalesce(l.measured_service_minutes, l.service_minutes, b.service_minutes)
      / greatest(1, private.active_staff(l.id))
    from public.lines l join public.branches b on b.id = l.branch_id
    where l.id = line_id
  );
end $$;
