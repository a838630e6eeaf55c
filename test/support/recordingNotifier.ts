// A Notifier that records its calls.

export function createRecordingNotifier() {
  const shown = [];
  const cancelledIds = [];
  return {
    shown,
    cancelledIds,
    show: async notification => void shown.push(notification),
    cancel: async id => void cancelledIds.push(id),
  };
}
