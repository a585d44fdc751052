/** What a renewal takes over, each as `(ctx, renewal)`. */
export const HANDOVERS = [];
