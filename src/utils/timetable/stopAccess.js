/** Returns 'yes', 'no' or 'unknown' for a parent stop, or 'partial' when only some of its platforms are step-free. */
export function getStopAccess({ platforms }) {
  const values = new Set(platforms.map((platform) => platform.wheelchair));
  if (values.size === 1) return [...values][0];
  return values.has('yes') ? 'partial' : 'unknown';
}
