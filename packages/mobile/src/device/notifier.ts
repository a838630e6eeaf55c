// Local notifications. They carry no action buttons.

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
}

export interface Notifier {
  show(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
}
