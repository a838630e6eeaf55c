// Normalises the several shapes in which Codex records a tool's name and input.

import { isRecord, parseJson } from '../../helpers/json';
import type { ToolCall } from './lineSchema';

const MAX_SCANNED_SCRIPT_LENGTH = 64 * 1024;
const SHELL_PROGRAM = /sh(ell)?(\.exe)?$/;
const SHELL_SCRIPT_FLAG = /^-(l?c|Command)$/;
/** A string literal that is a `cmd` argument or a patch, in an `exec` script. */
const SCRIPT_COMMAND_LITERAL =
  /(?:\bcmd"?: ?|(?="\*\*\* Begin Patch))("(?:[^"\\]|\\.)*")/g;

/** `["bash", "-lc", "ls"]` becomes `ls`. */
function formatArgumentList(argumentList: unknown[]): string {
  const words = argumentList.filter(word => typeof word === 'string');
  const isShellScript =
    SHELL_PROGRAM.test(words[0] ?? '') &&
    SHELL_SCRIPT_FLAG.test(words.at(-2) ?? '');
  return words.slice(isShellScript ? -1 : 0).join(' ');
}

/** Returns the commands that script runs, or script itself if it names none. */
function extractScriptCommands(script: string): string {
  const commands = Array.from(
    script.slice(0, MAX_SCANNED_SCRIPT_LENGTH).matchAll(SCRIPT_COMMAND_LITERAL),
    ([, literal = '']) => parseJson(literal)
  ).filter(command => typeof command === 'string');
  return commands.length > 0 ? commands.join('\n') : script;
}

export function readToolName(call: ToolCall): string {
  return call.name ?? call.type.replace(/^local_|_call$/g, '');
}

export function readToolInput(call: ToolCall): unknown {
  if (call.name === 'exec' && typeof call.input === 'string') {
    return extractScriptCommands(call.input);
  }
  const input =
    typeof call.arguments === 'string'
      ? (parseJson(call.arguments) ?? call.arguments)
      : (call.arguments ?? call.input ?? call.action);
  return isRecord(input) && Array.isArray(input.command)
    ? { ...input, command: formatArgumentList(input.command) }
    : input;
}
