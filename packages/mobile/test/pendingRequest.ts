// An actionable request, as the store holds it.

export const REQUEST = {
  key: 'request-key',
  sessionId: 'session',
  tool: 'Bash',
  summary: 'make',
  actionable: true,
  deadlineMs: null,
};
