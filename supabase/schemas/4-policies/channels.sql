-- There is no insert policy, so clients can listen and never send.
create policy "Each audience hears its own channel" on realtime.messages
for select to anon, authenticated
using (extension = 'broadcast' and private.may_listen((select realtime.topic())));
