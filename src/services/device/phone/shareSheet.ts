import { Share } from 'react-native';
import type { Message } from '../../../../brand/messages';

/** Android ignores `url`, so links stay in the text. It reads the subject from `title`. */
export async function openShareSheet({ subject, text }: Message): Promise<boolean> {
  const { action } = await Share.share({ message: text, title: subject }, { subject });
  return action === Share.sharedAction;
}
