// Local notifications. They carry no action buttons.

interface LocalNotification {
  id: string;
  title: string;
  body: string;
}

export interface Notifier {
  show(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
}
