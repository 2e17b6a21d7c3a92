export type PositionResult =
  | { status: 'located'; latitude: number; longitude: number }
  | { status: 'denied' }
  | { status: 'unavailable' };

export interface Position {
  /** Requests the foreground location permission first. */
  getCurrentPosition(): Promise<PositionResult>;
}
