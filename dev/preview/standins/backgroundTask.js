import { createBackgroundTask } from '../../testing/standins/backgroundTask';
import { exposeToTests } from '../exposeToTests';

export const backgroundTask = createBackgroundTask();

exposeToTests('backgroundTask', backgroundTask);
