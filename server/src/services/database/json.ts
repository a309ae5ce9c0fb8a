import type {
  Expression,
  ExpressionBuilder,
  ExtractTypeFromReferenceExpression,
  StringReference,
} from 'kysely';

/**
 * Columns under their own names, for `jsonBuildObject`. Kysely's other JSON helpers take their keys
 * from the database, where a name of two words is in snake_case.
 */
export function columnRefs<DB, Table extends keyof DB, Column extends StringReference<DB, Table>>(
  eb: ExpressionBuilder<DB, Table>,
  columns: readonly Column[],
) {
  return Object.fromEntries(columns.map(column => [column, eb.ref(column)])) as unknown as {
    [Name in Column]: Expression<ExtractTypeFromReferenceExpression<DB, Table, Name>>;
  };
}
