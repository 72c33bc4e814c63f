export function startScholarlyStandIn() {
  return Promise.resolve({ environment: {}, close: () => Promise.resolve() });
}
