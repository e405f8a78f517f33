import { Share } from 'react-native';

/** Opens the system share sheet. */
export async function shareText(text) {
  await Share.share({ message: text });
}
