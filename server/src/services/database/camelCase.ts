import {
  CamelCasePlugin,
  PostgresQueryCompiler,
  type Dialect,
  type KyselyConfig,
  type PluginTransformQueryArgs,
} from 'kysely';

/** Kysely's plugin copies the whole query to rename what is in it, which takes longer than compiling. */
class CamelCaseRows extends CamelCasePlugin {
  override transformQuery(args: PluginTransformQueryArgs) {
    return args.node;
  }

  columnName(name: string): string {
    return this.snakeCase(name);
  }
}

const rows = new CamelCaseRows({maintainNestedObjectKeys: true});

class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(name: string): string {
    return super.sanitizeIdentifier(rows.columnName(name));
  }
}

/** Names are camelCase in queries and rows, and snake_case in the database. */
export function withCamelCase(dialect: Dialect): KyselyConfig {
  dialect.createQueryCompiler = () => new SnakeCaseCompiler();
  return {dialect, plugins: [rows]};
}
