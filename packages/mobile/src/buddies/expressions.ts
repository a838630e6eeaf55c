// SCAFFOLD
export type ExpressionName =
  | 'neutral'
  | 'happy'
  | 'beaming'
  | 'curious'
  | 'thinking'
  | 'worried'
  | 'sad'
  | 'asleep'
  | 'focused'
  | 'expectant'
  | 'winking';
