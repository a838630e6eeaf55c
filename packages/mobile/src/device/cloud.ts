// The user's private platform cloud, used for history sync.

export type CloudAvailability = 'available' | 'unsupported' | 'signedOut';

export interface CloudStore {
  getAvailability(): Promise<CloudAvailability>;
}
