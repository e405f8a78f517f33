import fs from 'node:fs';

import { exportPreview } from '../../dev/lib/preview';
import { buildServer } from '../../dev/lib/server';
import { PREVIEW_BUILD_DIRECTORY, RUN_DIRECTORY, SERVER_BINARY_PATH } from './runDirectory';

export default async function buildPreviewAndServer() {
  const skippedBuilds = process.env.MIMOSA_SKIP_BUILD?.split(',') ?? [];
  fs.mkdirSync(RUN_DIRECTORY, { recursive: true });
  await Promise.all([
    skippedBuilds.includes('preview') || exportPreview(PREVIEW_BUILD_DIRECTORY),
    skippedBuilds.includes('server') || buildServer(SERVER_BINARY_PATH),
  ]);
}
