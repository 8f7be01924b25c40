-- Numbers restart with each service day, and step over any that are still in use.
create function private.take_number(branch public.branches, service_day date) returns integer
language plpgsql set search_path = '' as $$
#variable_conflict use_variable
declare
  number integer := case when service_day > branch.numbering_day then 1 else branch.last_number + 1 end;
begin
  while exists (
    select from public.tickets t where t.branch_id = branch.id and t.number = number and t.closed_at is null
  ) loop
    number := number + 1;
  end loop;

  update public.branches b set last_number = number, numbering_day = greatest(b.numbering_day, service_day)
  where b.id = branch.id;
  return number;
end $$;
