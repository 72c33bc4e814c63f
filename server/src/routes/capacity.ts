import type { Capacity } from "./route";

/**
 * For a callable that members can use to reach the library system. A college's Koha has about two
 * workers, so further requests queue in Cloud Run instead of in front of the desk's.
 */
export const THROTTLED_CAPACITY: Capacity = { maxInstances: 1, concurrency: 2 };

/** For a callable that only staff can use, or that does not reach the library system. */
export const STANDARD_CAPACITY: Capacity = { maxInstances: 2, concurrency: 40 };
