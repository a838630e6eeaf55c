// SCAFFOLD
export function AgentsScreen() {
  return null;
}
