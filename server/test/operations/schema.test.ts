import {sql} from 'kysely';
import {expect, onTestFinished, test} from 'vitest';
import {openEmbedded} from '../../src/services/database/embedded.ts';
import {prepareDatabase} from '../../src/services/database/prepare.ts';

const HEADING = `-- The schema that the migrations add up to, for reading. Nothing runs this file.
-- \`npm run schema\` writes it, and a test fails when it is out of date.`;

const definitions = sql<{text: string}>`
  with relations as (
    select oid, relname, relkind, relpersistence from pg_class
    where relnamespace = 'public'::regnamespace and relname not like 'kysely%')
  select text from (
    select 1 as part, relname as name, concat_ws(E'\n',
      format(E'CREATE %sTABLE %I (\n  %s\n);', case relpersistence when 'u' then 'UNLOGGED ' end, relname,
        array_to_string(array(
          select concat_ws(' ', quote_ident(attname), format_type(atttypid, atttypmod),
            case when attnotnull then 'NOT NULL' end,
            case when attidentity <> '' then 'GENERATED ALWAYS AS IDENTITY' end,
            case when attgenerated = '' then 'DEFAULT ' else 'GENERATED ALWAYS AS ' end || pg_get_expr(adbin, adrelid))
          from pg_attribute left join pg_attrdef on (adrelid, adnum) = (attrelid, attnum)
          where attrelid = relations.oid and attnum > 0 and not attisdropped order by attnum
        ) || array(
          select pg_get_constraintdef(oid, true) from pg_constraint
          where conrelid = relations.oid and contype <> 'n' order by contype desc, conname
        ), E',\n  ')),
      (select string_agg(pg_get_indexdef(indexrelid, 0, true) || ';', E'\n' order by indexrelid::regclass::text)
        from pg_index where indrelid = relations.oid and not exists (
          select from pg_constraint where (conrelid, conindid) = (indrelid, indexrelid) and contype <> 'f')),
      (select string_agg(pg_get_triggerdef(oid, true) || ';', E'\n' order by tgname)
        from pg_trigger where tgrelid = relations.oid and not tgisinternal)) as text
    from relations where relkind = 'r'
    union all
    select 2, relname, format(E'CREATE VIEW %I AS\n%s', relname, pg_get_viewdef(oid, true))
    from relations where relkind = 'v'
    union all
    select 3, proname, rtrim(pg_get_functiondef(oid), E'\n') || ';'
    from pg_proc where pronamespace = 'public'::regnamespace
  ) as defined order by part, name`;

test('docs/schema.sql shows the current schema (`npm run schema` rewrites it)', async () => {
  // Always the embedded database, since each version of PostgreSQL words definitions its own way.
  const database = await openEmbedded();
  onTestFinished(() => database.close());
  await prepareDatabase(database.db, 'production');

  const {rows} = await definitions.execute(database.db);

  const schema = [HEADING, ...rows.map(({text}) => text)].join('\n\n');
  await expect(`${schema}\n`).toMatchFileSnapshot('../../../docs/schema.sql');
});
