/** The device events after which a sync is due. Each method returns its unsubscribe function. */
export interface Connectivity {
  subscribeToForeground(listener: () => void): () => void;
  subscribeToReconnect(listener: () => void): () => void;
}
