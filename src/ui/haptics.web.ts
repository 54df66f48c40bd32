/** A browser has only a coarse buzz, so it stays still. */
export function haptic(): void {}
