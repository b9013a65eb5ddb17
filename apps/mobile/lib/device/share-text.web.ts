import { setStringAsync } from 'expo-clipboard';
import { toast } from '../toast';

/** Most computers' browsers have no share sheet, so there the text is copied. */
export async function shareText(text: string): Promise<void> {
  if (navigator.share) {
    await navigator.share({ text }).catch((error: Error) => {
      // Closing the sheet is no failure.
      if (error.name !== 'AbortError') throw error;
    });
  } else if (await setStringAsync(text)) toast.done('Copied. Paste it into a message.');
  else toast.problem('This browser would not copy the text.');
}
