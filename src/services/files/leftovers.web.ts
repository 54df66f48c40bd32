/** A browser makes no copies of shared or picked files. */
export function removeLeftovers(): void {}
