create function private.wait_minutes(line_id uuid, "position" integer) returns integer
language plpgsql stable set search_path = '' as $$
begin
  -- The inner rounding stops a recurring decimal from tipping an exact multiple over.
  return ceil(round(private.exact_wait(line_id, "position"), 4) / private.wait_step()) * private.wait_step();
end $$;
