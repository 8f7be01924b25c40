import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { refusalSentences } from '../src/i18n/refusals';

const read = (path) => readFileSync(join(__dirname, path), 'utf8');
const arabic = [...read('../src/i18n/locales/ar.po').matchAll(/^msgid "(.+)"\nmsgstr "(.*)"/gm)].map(
  ([, id, text]) => ({ id, text }),
);

test('every refusal that the database or the RPC route can give has a sentence', () => {
  const migrations = readdirSync(join(__dirname, '../../supabase/migrations'));
  const sql = migrations.map((file) => read(`../../supabase/migrations/${file}`)).join('\n');
  const refusing = [
    /raise (?:'|.*message = ')(\w+)'/g,
    /parse_\w+\([^;]*?, '(invalid_\w+|\w+_too_long)'\s*\)/g,
    /(?:then|else) '((?:ticket|queue)_\w+)'/g,
  ];
  const route = read('../../server/src/rpc/routes.ts') + read('../../server/src/rpc/errors.ts');
  const codes = new Set(
    [
      ...refusing.flatMap((pattern) => [...sql.matchAll(pattern)]),
      ...route.matchAll(/new RpcRefusal\([^)]*?, '([a-z_]+)'[,)]/g),
    ].map((match) => match[1]),
  );

  expect([...codes]).toEqual(
    expect.arrayContaining(['queue_full', 'note_too_long', 'invalid_locale', 'not_allowed', 'unavailable']),
  );
  expect([...codes].filter((code) => !(code in refusalSentences))).toEqual([]);
});

test('every message is in Arabic, with the same blanks to fill', () => {
  const blanks = (text) => [...new Set(text.match(/\{[a-z]\w*(?=[,}])/gi))].sort();
  expect(arabic.length).toBeGreaterThan(100);
  expect(
    arabic.filter(({ id, text }) => !/[\u0600-\u06ff]/.test(text) || String(blanks(id)) !== String(blanks(text))),
  ).toEqual([]);
});

test('every Arabic plural has all six forms', () => {
  const plurals = arabic.filter(({ id }) => id.includes(', plural,'));
  expect(plurals).not.toEqual([]);
  expect(plurals.filter(({ text }) => !/zero \{.+one \{.+two \{.+few \{.+many \{.+other \{/.test(text))).toEqual([]);
});
