// SCAFFOLD
export function ConversationScreen() {
  return null;
}
