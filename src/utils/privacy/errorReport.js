const MAX_NAME_LENGTH = 100;
const MAX_STACK_LENGTH = 10_000;
const MAX_VERSION_LENGTH = 40;

/** Keeps only the frames of a stack trace. The message is removed, because it can quote a search or a position. */
function getStackFrames(error) {
  const stack = typeof error?.stack === 'string' ? error.stack : '';
  return stack
    .replace(error?.message ?? '', '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line))
    .map((line) => line.trim())
    .join('\n');
}

/** @returns {import('../../services/api').components['schemas']['DiagnosticReport']} */
export function buildErrorReport(error, { installId, appVersion, system }) {
  return {
    installId,
    errorName: (error instanceof Error ? error.name : 'NonError').slice(0, MAX_NAME_LENGTH),
    stack: getStackFrames(error).slice(0, MAX_STACK_LENGTH),
    appVersion: appVersion.slice(0, MAX_VERSION_LENGTH),
    platform: `${system.name} ${system.version}`.slice(0, MAX_VERSION_LENGTH),
  };
}
