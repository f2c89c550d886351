import { CamelCasePlugin, PostgresDialect, PostgresQueryCompiler } from 'kysely';

/**
 * Converts column names to camelCase once for each result. Queries pass through unchanged: `CamelCasePlugin` copies
 * the whole syntax tree to rename identifiers, and `SnakeCaseDialect` renames them while it writes the SQL instead.
 */
class CamelCaseRowsPlugin extends CamelCasePlugin {
  transformQuery({ node }) {
    return node;
  }

  async transformResult({ result }) {
    if (!result.rows.length) return result;
    const columnNames = Object.keys(result.rows[0]);
    const fieldNames = columnNames.map(name => this.camelCase(name));
    const emptyRow = Object.fromEntries(fieldNames.map(name => [name, null]));
    const rows = result.rows.map(row => {
      const renamedRow = { ...emptyRow };
      columnNames.forEach((name, index) => (renamedRow[fieldNames[index]] = row[name]));
      return renamedRow;
    });
    return { ...result, rows };
  }
}

export const camelCaseRowsPlugin = new CamelCaseRowsPlugin();

class SnakeCaseCompiler extends PostgresQueryCompiler {
  sanitizeIdentifier(identifier) {
    return super.sanitizeIdentifier(camelCaseRowsPlugin.snakeCase(identifier));
  }
}

export class SnakeCaseDialect extends PostgresDialect {
  createQueryCompiler() {
    return new SnakeCaseCompiler();
  }
}
