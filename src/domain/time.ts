/** Milliseconds since 1970. Injected wherever a test must control it. */
export type Clock = () => number;

/** 1843 becomes "30:43", and 5106 "1:25:06". */
export function formatClock(seconds: number): string {
  const whole = Math.max(0, Math.floor(seconds));
  const hours = Math.floor(whole / 3600);
  const minutes = String(Math.floor(whole / 60) % 60);
  const rest = String(whole % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${rest}` : `${minutes}:${rest}`;
}

export function parseClock(text: string): number | null {
  if (!/^\d+(:\d\d){1,3}$/.test(text)) return null;
  const [seconds = 0, minutes = 0, hours = 0, days = 0] = text.split(':').map(Number).reverse();
  return ((days * 24 + hours) * 60 + minutes) * 60 + seconds;
}
