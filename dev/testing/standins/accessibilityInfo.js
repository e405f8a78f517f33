/** A phone with no screen reader and the default accessibility timeout. */
export const accessibilityInfo = {
  isScreenReaderEnabled: async () => false,
  getRecommendedTimeoutMillis: async (timeoutMs) => timeoutMs,
};
