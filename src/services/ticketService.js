/** Opens the first of `targets` that the phone can open, and resolves to whether there was one. */
export async function openFirstTarget(linking, targets) {
  for (const { url, androidPackage } of targets) {
    try {
      await (url ? linking.openUrl(url) : linking.openAndroidApp(androidPackage));
      return true;
    } catch {
      // No app handles this target, so the next one is tried.
    }
  }
  return false;
}
