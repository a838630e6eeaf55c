// SCAFFOLD
export function createTestSockets() {
  return { openSocket: () => ({ sendFrame() {}, close() {} }) };
}
