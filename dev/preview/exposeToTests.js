/** Publishes `value` as `window.mimosaPreview[name]`, for browser tests to drive or observe. */
export function exposeToTests(name, value) {
  window.mimosaPreview = { ...window.mimosaPreview, [name]: value };
}
