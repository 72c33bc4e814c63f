/** The library system gave no usable reply. `message` is safe to log: it holds no reply body. */
export class LibraryUnavailableError extends Error {}

/** No reply came in time, so the library system may still be processing the request. */
export class LibraryTimeoutError extends LibraryUnavailableError {}
