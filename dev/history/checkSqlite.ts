// Replays the app's SQL on a given sqlite3 program, and expects the results that
// sql.js gives. CI passes version 3.9.2, the one that Android 7 ships.

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

import { program } from 'commander';
import { escapeRegExp } from 'es-toolkit';
import initSqlJs, { type SqlValue } from 'sql.js';

import { recordStatements } from './recordStatements';

const SERVICES_URL = new URL(
  '../../packages/mobile/src/services/',
  import.meta.url
);
const SQL_LITERAL_PATTERN =
  /(['`])((?:SELECT|INSERT|UPDATE|DELETE|CREATE|ALTER|DROP|PRAGMA|WITH) [^]*?)\1/g;
const VARIABLE_PART_PATTERN = /\?(?!['.?])|\$\{[^}]*\}/;
const SCHEMA_STATEMENT_PATTERN = /^(CREATE|ALTER|DROP) /;
const ARCHIVE_SCAN_PATTERN = /^SCAN (TABLE )?(sessions|items|requests)\b/;
/** In `.mode ascii`, sqlite3 ends each field and row with one of these. */
const FIELD_SEPARATOR = '\x1f';
const ROW_SEPARATOR = '\x1e';

function listSourceStatements(): string[] {
  return readdirSync(SERVICES_URL, { recursive: true, encoding: 'utf8' })
    .filter(path => path.endsWith('.ts') && !path.includes('__tests__'))
    .map(path => readFileSync(new URL(path, SERVICES_URL), 'utf8'))
    .flatMap(source => [...source.matchAll(SQL_LITERAL_PATTERN)])
    .map(([, , sql = '']) => sql);
}

function isRecorded(sourceSql: string, statements: string[]): boolean {
  const fixedParts = sourceSql.split(VARIABLE_PART_PATTERN).map(escapeRegExp);
  const pattern = new RegExp(`^${fixedParts.join('[^]*?')}$`);
  return statements.some(statement => pattern.test(statement));
}

/** sqlite3 prints null as nothing, and a whole REAL with a trailing `.0`. */
const normalizeField = (field: SqlValue) =>
  String(field ?? '').replace(/\.0$/, '');

program
  .name('npm run check:sqlite --')
  .argument('<sqlite3>', 'path of the sqlite3 program')
  .parse();
const [binaryPath = ''] = program.args;

const statements = await recordStatements();
const sourceStatements = listSourceStatements();
assert.deepEqual(
  sourceStatements.filter(sql => !isRecorded(sql, statements)),
  [],
  'recordStatements must run every statement in the source'
);

function runProgram(sqlStatements: string[]): string[] {
  const input = `.mode ascii\n${sqlStatements.join(';\n')};\n`;
  return execFileSync(binaryPath, ['-bail'], { input, encoding: 'utf8' })
    .split(ROW_SEPARATOR)
    .slice(0, -1)
    .flatMap(row => row.split(FIELD_SEPARATOR));
}

const { Database } = await initSqlJs();
const expectedFields = new Database()
  .exec(statements.join(';'))
  .flatMap(result => result.values.flat());
assert.deepEqual(
  runProgram(statements).map(normalizeField),
  expectedFields.map(normalizeField)
);

const planSteps = runProgram(
  statements.map(sql =>
    SCHEMA_STATEMENT_PATTERN.test(sql) ? sql : `EXPLAIN QUERY PLAN ${sql}`
  )
);
assert.deepEqual(
  planSteps.filter(step => ARCHIVE_SCAN_PATTERN.test(step)),
  [],
  'No statement may scan a table that holds the archive'
);

const [version] = runProgram(['SELECT sqlite_version()']);
console.log(
  `SQLite ${version} ran all ${sourceStatements.length} statements of the source, and returned the same ${expectedFields.length} values as sql.js.`
);
