// Renders a tool's input as text: briefly for a step, completely for a request.

import { MAX_TOOL_SUMMARY_LENGTH } from '../config';
import { isRecord } from '../helpers/json';
import { truncateToLength } from '../helpers/text';

/** The fields that best identify a call, in order of preference. */
const PRIMARY_FIELDS = [
  'command',
  'cmd',
  'file_path',
  'notebook_path',
  'pattern',
  'url',
  'query',
  'path',
];
const DESCRIPTIVE_FIELDS = ['description', 'skill', 'subject', 'message'];
/** Fields that hold a list, and the field that holds each entry's text. */
const ENTRY_TEXT_FIELDS = { questions: 'question', todos: 'content' };
/** As Claude Code names them, and Codex too in its hooks. */
export const SHELL_TOOLS = ['Bash', 'PowerShell'];
/** These do not change what a shell command does. */
const SHELL_ANNOTATION_FIELDS = ['description', 'timeout'];
const PATCH_FILE_HEADER = /^\*\*\* (?:Add|Update|Delete) File: (.+)$/gm;

function formatValue(value: unknown): string {
  return typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
}

function findTextField(input: Record<string, unknown>, names: string[]) {
  return names.find(name => typeof input[name] === 'string');
}

/** One line for each question or to-do, if every entry has its text. */
function formatListEntries(input: Record<string, unknown>): string | undefined {
  for (const [listField, textField] of Object.entries(ENTRY_TEXT_FIELDS)) {
    const entries = input[listField];
    if (!Array.isArray(entries)) continue;
    const lines = entries.map(entry => isRecord(entry) && entry[textField]);
    if (lines.every(line => typeof line === 'string')) return lines.join('\n');
  }
  return undefined;
}

/** Everything that the user would approve, with the primary field first. */
export function describeToolInput(toolName: string, input: unknown): string {
  if (!isRecord(input)) return formatValue(input);
  const primaryField = findTextField(input, PRIMARY_FIELDS);
  const omittedFields = SHELL_TOOLS.includes(toolName)
    ? [primaryField, ...SHELL_ANNOTATION_FIELDS]
    : [primaryField];
  const lines = Object.entries(input)
    .filter(([name]) => !omittedFields.includes(name))
    .map(([name, value]) => `${name}: ${formatValue(value)}`);
  if (primaryField) lines.unshift(formatValue(input[primaryField]));
  return lines.join('\n');
}

/** The command, path, query or list of a call; otherwise all of its fields. */
export function getPrimaryText(input: unknown): string {
  if (!isRecord(input)) return formatValue(input);
  const field = findTextField(input, [
    ...PRIMARY_FIELDS,
    ...DESCRIPTIVE_FIELDS,
  ]);
  if (field) return formatValue(input[field]);
  return formatListEntries(input) ?? describeToolInput('', input);
}

export function summarizeToolInput(input: unknown): string {
  const text = getPrimaryText(input).trim();
  const summary = text.startsWith('*** Begin Patch')
    ? Array.from(text.matchAll(PATCH_FILE_HEADER), match => match[1]).join(', ')
    : text;
  return truncateToLength(summary, MAX_TOOL_SUMMARY_LENGTH);
}
