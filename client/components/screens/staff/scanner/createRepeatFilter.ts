/** How long a label must be out of view before it counts as another scan. */
const REPEAT_WINDOW_MS = 1500;

/** Returns a predicate that accepts a barcode once, however often the camera reports it while in view. */
export function createRepeatFilter() {
  const lastReportTimes = new Map<string, number>();
  return function isNewScan(barcode: string) {
    const now = Date.now();
    const lastReportTime = lastReportTimes.get(barcode) ?? -Infinity;
    lastReportTimes.set(barcode, now);
    return now - lastReportTime > REPEAT_WINDOW_MS;
  };
}
