// The Markdown parser for replies: no HTML, no images, and bounded output.

import type StateCore from 'markdown-it/lib/rules_core/state_core';
import { MarkdownIt } from 'react-native-markdown-display';

import {
  MAX_MARKDOWN_DEPTH,
  MAX_MARKDOWN_TOKEN_COUNT,
} from '../../../config/agents';

function exceedsLimits(blockTokens: StateCore['tokens']): boolean {
  const tokens = blockTokens.flatMap(token => token.children ?? token);
  if (tokens.length > MAX_MARKDOWN_TOKEN_COUNT) return true;

  let depth = 0;
  for (const token of tokens) {
    depth += token.nesting;
    if (depth >= MAX_MARKDOWN_DEPTH) return true;
  }
  return false;
}

/** The renderer recurses for each level, and mounts a view for each token. */
function replaceOversizedTree(state: StateCore): boolean {
  if (!exceedsLimits(state.tokens)) return false;
  const sourceBlock = new state.Token('code_block', 'code', 0);
  sourceBlock.content = state.src;
  sourceBlock.block = true;
  state.tokens = [sourceBlock];
  return true;
}

// The type declarations omit maxNesting, which bounds the parser's recursion.
const options = {
  html: false,
  typographer: false,
  maxNesting: MAX_MARKDOWN_DEPTH,
};

export const markdownParser = MarkdownIt(options).disable('image');
markdownParser.core.ruler.push('limits', replaceOversizedTree);
