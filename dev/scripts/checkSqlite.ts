/**
 * `npm run check:sqlite -- SQLITE3 LOG` runs the migrations on the sqlite3 program SQLITE3, then
 * compiles each of the app's statements there. LOG is the file that the tests wrote to
 * CURBNOTE_SQL_LOG: it supplies the full text of statements that are assembled at run time.
 */
import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import ts from 'typescript';
import { MIGRATIONS } from '../../src/database/migrations';

const STATEMENT_START = /^\s*(SELECT|INSERT|UPDATE|DELETE FROM|WITH)\s/;
const OPTIONAL_EXTENSIONS = /\bjson_\w+\(|\bfts\d\b/i;

interface SqlLiteral {
  path: string;
  pattern: RegExp;
  text: string;
}

function normalizeSql(sql: string): string {
  return sql.replace(/\s+/g, ' ');
}

function listSqlLiterals(path: string): SqlLiteral[] {
  const literals: SqlLiteral[] = [];
  function visitNode(node: ts.Node): void {
    const parts = ts.isTemplateExpression(node)
      ? [node.head, ...node.templateSpans.map(span => span.literal)]
      : ts.isStringLiteralLike(node)
      ? [node]
      : [];
    // queryByIds replaces ":ids" with a list of placeholders.
    const texts = parts.flatMap(part => normalizeSql(part.text).split(':ids'));
    if (STATEMENT_START.test(texts[0] ?? '')) {
      const escapedTexts = texts.map(text =>
        text.trim().replace(/[.*+?^${}()|[\]\\]/g, '\\$&'),
      );
      literals.push({
        path,
        pattern: new RegExp(escapedTexts.join('.*')),
        text: texts.join('…'),
      });
    }
    ts.forEachChild(node, visitNode);
  }
  visitNode(
    ts.createSourceFile(
      path,
      readFileSync(path, 'utf8'),
      ts.ScriptTarget.Latest,
    ),
  );
  return literals;
}

const [sqlitePath, logPath] = process.argv.slice(2);
const literals = readdirSync('src', { recursive: true, encoding: 'utf8' })
  .filter(path => path.endsWith('.ts'))
  .flatMap(path => listSqlLiterals(join('src', path)));
const loggedLines = new Set(readFileSync(logPath, 'utf8').trim().split('\n'));
const migrations = MIGRATIONS.flat().map(normalizeSql);
const statements = [...loggedLines]
  .map(line => normalizeSql(JSON.parse(line)))
  .filter(sql => !migrations.includes(sql))
  .filter(sql => literals.some(({ pattern }) => pattern.test(sql)));

const problems = [
  ...literals
    .filter(
      ({ pattern }) =>
        ![...statements, ...migrations].some(sql => pattern.test(sql)),
    )
    .map(({ path, text }) => `no test runs this statement of ${path}: ${text}`),
  ...[...migrations, ...statements]
    .filter(sql => OPTIONAL_EXTENSIONS.test(sql))
    .map(sql => `phones may lack the extension in: ${sql}`),
];
for (const sql of statements) {
  const input = [...migrations, `EXPLAIN ${sql};`].join(';\n');
  const { status, stderr, error } = spawnSync(sqlitePath, ['-bail'], {
    input,
    encoding: 'utf8',
  });
  if (status !== 0) {
    problems.push(`${error?.message ?? stderr.trim()} in: ${sql}`);
  }
}

problems.forEach(problem => console.error(problem));
console.log(
  `${migrations.length} migration statements and ${statements.length} queries checked, ${problems.length} problems`,
);
process.exitCode = problems.length > 0 ? 1 : 0;
