/** A phone app has no reload to guard against. The web twin does the work. */
export function useUnloadGuard() {}
