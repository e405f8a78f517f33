import { exposeToTests } from '../exposeToTests';

const sharedTexts = [];
exposeToTests('sharedTexts', sharedTexts);

export async function shareText(text) {
  sharedTexts.push(text);
  console.info(`Shared text:\n${text}`);
}
