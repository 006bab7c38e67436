/** Awaited between the steps of a long computation. It may yield the thread, or reject to cancel the computation. */
export type Checkpoint = () => Promise<void>;
