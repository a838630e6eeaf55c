// SCAFFOLD
export function HistoryScreen() {
  return null;
}
