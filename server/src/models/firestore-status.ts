const GRPC_STATUS_CODES = { NOT_FOUND: 5, ALREADY_EXISTS: 6, FAILED_PRECONDITION: 9, ABORTED: 10 };

export function hasFirestoreStatus(
  error: unknown,
  ...statuses: (keyof typeof GRPC_STATUS_CODES)[]
): boolean {
  if (!(error instanceof Error && "code" in error)) return false;
  return statuses.some((status) => GRPC_STATUS_CODES[status] === error.code);
}
