// Classifies a shell command as testing, reading or typing, by its programs.

import { win32 } from 'node:path';

import type { AgentState } from '@nodkin/shared';
import { parse } from 'shell-quote';

const MAX_CLASSIFIED_LENGTH = 2_000;
const SEPARATORS = new Set(['&&', '||', ';', '|', '|&', '&', '(', ')']);
const OUTPUT_REDIRECTIONS = new Set(['>', '>>']);
const DISCARDED_OUTPUT = /[\d&]?>\s*(&\d|\/dev\/null)/g;
const HERE_DOCUMENT = /<<-?\s*['"]?(\w+)['"]?(.*)\n[\s\S]*?(\n\s*\1\b|$)/g;

// These patterns match one segment, with its words joined by single spaces.
const WRAPPER_PREFIX =
  /^(\w+=\S*|-\S+|sudo|time|env|nice|xargs|npx|bunx|do|then|timeout \S+|(uv|poetry|pipenv) run|(bundle|pnpm|npm|yarn) exec|python[\d.]* -m) /;
const TEST_COMMANDS = [
  /^(jest|vitest|mocha|ava|pytest|unittest|tox|rspec|phpunit|ctest|bats)( |$)/,
  /^(go|cargo|deno|dotnet|swift|flutter|dart|mix|rails|playwright|bazel) (test|nextest)( |$)/,
  /^(npm|pnpm|yarn|bun)( -\S+( [^-\s]\S*)?| workspace \S+)*( run)? (t|test([:-]\S+)?|jest|vitest)( |$)/,
  /^(make|just|rake|mvnw?|gradlew?|xcodebuild)( \S+)* (\S*:)?test( |$)/,
  /^node( \S+)* --test( |$)/,
];
const READ_COMMANDS = [
  /^(cat|head|tail|less|nl|ls|tree|rg|grep|fd|wc|stat|file|diff|pwd|which|du|jq|sort|uniq|cut|tr)( |$)/,
  /^(Get-Content|Get-ChildItem|Select-String)( |$)/i,
  /^find(?!.* -(delete|exec))( |$)/,
  /^sed -n /,
  /^git( -C \S+| --no-pager)* (diff|log|show|status|blame|grep|ls-files)( |$)/,
];
const NEUTRAL_COMMAND = /^(cd|echo|printf|true)( |$)/;

function splitSegments(command: string) {
  const script = command
    .replace(HERE_DOCUMENT, '$2')
    .replace(DISCARDED_OUTPUT, '')
    .replace(/^\s*#.*$|\\\n/gm, '')
    .replaceAll('\n', ';');
  const segments: string[][] = [[]];
  let writesFile = false;
  for (const token of parse(script, name => `$${name}`)) {
    if (typeof token === 'string') segments.at(-1)?.push(token);
    else if ('op' in token && SEPARATORS.has(token.op)) segments.push([]);
    else if ('op' in token) writesFile ||= OUTPUT_REDIRECTIONS.has(token.op);
  }
  return { segments, writesFile };
}

/** Removes wrappers such as `npx`, and the directory of the program. */
function normalizeSegment(segment: string): string {
  const unwrapped = segment
    .replace(/^[^\s=]+(?= |$)/, program => win32.basename(program, '.exe'))
    .replace(WRAPPER_PREFIX, '');
  return unwrapped === segment ? segment : normalizeSegment(unwrapped);
}

function matchesAny(patterns: RegExp[], segment: string): boolean {
  return patterns.some(pattern => pattern.test(segment));
}

export function classifyCommand(command: string): AgentState {
  let parsed;
  try {
    parsed = splitSegments(command.slice(0, MAX_CLASSIFIED_LENGTH));
  } catch {
    // shell-quote throws on a malformed `${` substitution.
    return 'typing';
  }
  const segments = parsed.segments
    .map(words => normalizeSegment(words.join(' ')))
    .filter(segment => segment !== '' && !NEUTRAL_COMMAND.test(segment));

  if (segments.some(segment => matchesAny(TEST_COMMANDS, segment))) {
    return 'testing';
  }
  const onlyReads =
    !parsed.writesFile &&
    segments.length > 0 &&
    segments.every(segment => matchesAny(READ_COMMANDS, segment));
  return onlyReads ? 'reading' : 'typing';
}
