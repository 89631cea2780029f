/** Calls the listener when the network may have changed unseen. Returns the unsubscribe. */
export type OnWake = (listener: () => void) => () => void;
