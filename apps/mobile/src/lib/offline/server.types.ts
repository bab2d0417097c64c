import type { HttpRequest, ReadReply } from '../http';

/** Calls the server as the owner of the local data. Every failure is an ApiError. */
export type CallServer = <Reply>(request: HttpRequest, read: ReadReply<Reply>) => Promise<Reply>;
