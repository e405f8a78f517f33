import { createKeepAwake } from '../../testing/standins/keepAwake';

export const keepAwake = createKeepAwake();
