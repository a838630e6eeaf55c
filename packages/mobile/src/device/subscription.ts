// The return type of every subscription and timer.

export type Unsubscribe = () => void;
