import { Refusal } from "../../refusal";

/** The library system gave no usable reply. `message` is safe to log: it holds no reply body. */
export class LibraryUnavailableError extends Error {}

/** No reply came in time, so the library system may still be processing the request. */
export class LibraryTimeoutError extends LibraryUnavailableError {}

/** A setting prevents the write, so nothing was changed. `message` is shown, and names the setting. */
export class WriteRejectedError extends Refusal {
  constructor(message: string) {
    super("WRITE_REJECTED", message);
  }
}
