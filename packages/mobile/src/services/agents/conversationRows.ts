// Turns a conversation's items into list rows: long messages are split, and
// consecutive tool runs are folded into one group.

import type { ConversationItem } from '../history/types';
import { splitMarkdown, splitPlainText } from './textChunks';

interface MessageRow {
  type: 'prompt' | 'reply';
  key: string;
  text: string;
}

export interface ToolGroupRow {
  type: 'toolGroup';
  key: string;
  steps: ConversationItem[];
  isExpanded: boolean;
  /** The group may continue on a page that is not loaded. */
  isPartial: boolean;
}

export interface ToolStepRow {
  type: 'toolStep';
  key: string;
  step: ConversationItem;
  isLast: boolean;
}

export type ConversationRow = MessageRow | ToolGroupRow | ToolStepRow;

/** Each message is split once, and its rows keep their identity. */
const messageRowCache = new WeakMap<ConversationItem, MessageRow[]>();

function getMessageRows(item: ConversationItem): MessageRow[] {
  const type = item.kind === 'prompt' ? 'prompt' : 'reply';
  const splitText = type === 'prompt' ? splitPlainText : splitMarkdown;
  const rows =
    messageRowCache.get(item) ??
    splitText(item.text).map((text, index): MessageRow => ({
      type,
      text,
      key: `${index}:${item.id}`,
    }));
  messageRowCache.set(item, rows);
  return rows;
}

function createToolRows(
  steps: ConversationItem[],
  expandedItemIds: ReadonlySet<string>,
  isPartial: boolean
): ConversationRow[] {
  const [firstStep] = steps;
  if (firstStep === undefined) return [];
  const isExpanded = steps.some(step => expandedItemIds.has(step.id));
  const key = `group:${firstStep.id}`;
  const stepRows = (isExpanded ? steps : []).map(
    (step, index): ToolStepRow => ({
      type: 'toolStep',
      key: `step:${step.id}`,
      step,
      isLast: index === steps.length - 1,
    })
  );
  return [
    { type: 'toolGroup', key, steps, isExpanded, isPartial },
    ...stepRows,
  ];
}

/** A group is expanded if `expandedItemIds` holds any of its steps. */
export function createConversationRows(
  { items, hasOlder }: { items: ConversationItem[]; hasOlder: boolean },
  expandedItemIds: ReadonlySet<string>
): ConversationRow[] {
  const sections: ConversationRow[][] = [];
  let steps: ConversationItem[] = [];

  function closeGroup() {
    const isPartial = hasOlder && sections.length === 0;
    sections.push(createToolRows(steps, expandedItemIds, isPartial));
    steps = [];
  }

  for (const item of items) {
    if (item.kind === 'tool') {
      steps.push(item);
    } else {
      closeGroup();
      sections.push(getMessageRows(item));
    }
  }
  closeGroup();
  return sections.flat();
}
