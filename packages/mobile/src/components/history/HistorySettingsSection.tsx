// SCAFFOLD
export function HistorySettingsSection() {
  return null;
}
