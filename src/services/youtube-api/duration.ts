const DURATION = /^P(?:([\d.]+)W)?(?:([\d.]+)D)?(?:T(?:([\d.]+)H)?(?:([\d.]+)M)?(?:([\d.]+)S)?)?$/;
const UNIT_SECONDS = [604_800, 86_400, 3600, 60, 1];

/** An ISO 8601 duration in seconds. Null for none, as for a live stream's "P0D". */
export function parseDuration(text: string | undefined): number | null {
  const counts = DURATION.exec(text ?? '')?.slice(1) ?? [];
  const seconds = UNIT_SECONDS.reduce((sum, unit, at) => sum + unit * Number(counts[at] ?? 0), 0);
  return seconds || null;
}
