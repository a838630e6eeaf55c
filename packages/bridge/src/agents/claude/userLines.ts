// Separates what the user typed from what Claude Code writes in the user role.

import type { TranscriptEvent } from '../types';
import type { AttachmentLine, ContentBlock, UserLine } from './lineSchema';

const GENERATED_TEXT =
  /^\s*<(local-command-|bash-|task-notification|system-reminder|ide_|teammate-message)/;
const INTERRUPT_MARKER = /^\s*\[Request interrupted/;
const SLASH_COMMAND = /^\s*<command-/;
const BACKGROUND_MESSAGE = /^\s*<(task-notification|teammate-message)/;

function listTexts(blocks: ContentBlock[]): string[] {
  return blocks.flatMap(block => (block.type === 'text' ? [block.text] : []));
}

function readTag(text: string, tagName: string): string {
  const content = text.split(`<${tagName}>`, 2)[1] ?? '';
  return (content.split(`</${tagName}>`, 1)[0] ?? '').trim();
}

function formatSlashCommand(text: string): string {
  const name =
    readTag(text, 'command-name') || readTag(text, 'command-message');
  return `/${name.replace(/^\//, '')} ${readTag(text, 'command-args')}`.trim();
}

function parsePrompt(
  id: string | undefined,
  blocks: ContentBlock[]
): TranscriptEvent[] {
  const typedText = listTexts(blocks)
    .filter(text => !GENERATED_TEXT.test(text) && !INTERRUPT_MARKER.test(text))
    .join('\n\n')
    .trim();
  if (SLASH_COMMAND.test(typedText)) {
    return [{ type: 'slashCommand', id, text: formatSlashCommand(typedText) }];
  }
  if (typedText !== '') return [{ type: 'prompt', id, text: typedText }];
  return blocks.some(block => block.type === 'image')
    ? [{ type: 'prompt', id, text: '[Image]' }]
    : [];
}

export function parseUserLine(
  line: UserLine,
  followsSlashCommand: boolean
): TranscriptEvent[] {
  const blocks = line.message.content;
  const results = blocks.filter(block => block.type === 'tool_result');
  if (results.length > 0) {
    return results.map(result => ({
      type: 'toolEnd',
      id: result.tool_use_id,
      hasFailed: result.is_error === true,
    }));
  }
  if (line.isCompactSummary) return [];

  const [firstText = ''] = listTexts(blocks);
  const isFromUser = (line.origin?.kind ?? 'human') === 'human';
  if (!isFromUser || BACKGROUND_MESSAGE.test(firstText)) {
    return [{ type: 'thinking' }];
  }
  if (line.isMeta) {
    // Only a command that starts a turn is followed by its expansion.
    const isExpansion =
      followsSlashCommand &&
      !GENERATED_TEXT.test(firstText) &&
      !firstText.startsWith('Caveat:');
    return isExpansion ? [{ type: 'thinking' }] : [];
  }
  const promptEvents = parsePrompt(line.uuid, blocks);
  if (INTERRUPT_MARKER.test(firstText)) {
    return [{ type: 'turnEnd', outcome: 'idle' }, ...promptEvents];
  }
  // A sub-agent's prompt is written by its parent.
  return line.isSidechain ? [{ type: 'thinking' }] : promptEvents;
}

/** A prompt that is typed during a turn has no user line. */
export function parseAttachmentLine(line: AttachmentLine): TranscriptEvent[] {
  const { type, commandMode, prompt = [] } = line.attachment;
  return type === 'queued_command' && commandMode === 'prompt'
    ? parsePrompt(line.uuid, prompt)
    : [];
}
