/** How long work reports to its caller and is cancelled by it. */
export interface TaskOptions {
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}
