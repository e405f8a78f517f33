import path from 'node:path';

import { CACHE_DIRECTORY } from '../../dev/lib/paths';

/** Runs with different names share no file, so they can proceed at the same time. */
export const RUN_NAME = process.env.MIMOSA_RUN_NAME ?? 'default';

export const RUN_DIRECTORY = path.join(CACHE_DIRECTORY, 'e2e', RUN_NAME);
export const SERVER_BINARY_PATH = path.join(RUN_DIRECTORY, 'server');
export const PREVIEW_BUILD_DIRECTORY = path.join(RUN_DIRECTORY, 'preview');
