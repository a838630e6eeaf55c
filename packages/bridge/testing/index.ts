// Tools for tests and dev/: they run the real bridge in a temporary home, and
// play the parts of the agents. testPhone.ts, the phone's part, is left out,
// because Vite's configuration cannot import @nodkin/shared. So is testHome.ts,
// which imports Vitest.

export * from './bridgeProcess';
export * from './claudeLines';
export * from './codexLines';
export * from './nodeProcess';
export * from './scriptedSession';
export * from './temporaryHome';
export * from './transcriptLines';
