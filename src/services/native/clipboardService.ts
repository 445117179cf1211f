import Clipboard from '@react-native-clipboard/clipboard';

/** ClipboardModule.java converts the missing text of a copied image or file to a string. */
const ANDROID_MISSING_TEXT = 'null';

export async function readText(): Promise<string> {
  const text = await Clipboard.getString();
  return text === ANDROID_MISSING_TEXT ? '' : text;
}

export async function writeText(text: string): Promise<void> {
  Clipboard.setString(text);
}
