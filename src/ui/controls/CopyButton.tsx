import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import {useEffect, useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useServices} from '../../services/ServicesContext';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {showErrorToast} from '../overlays/toast';
import {SPACING} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const CONFIRMATION_MS = 2_000;

export function CopyButton({text}: {text: string}): ReactNode {
  const {clipboardService} = useServices();
  const [copiedText, setCopiedText] = useState<string | null>(null);
  const isCopied = copiedText === text;
  const color = isCopied ? 'low' : 'accent';
  useAnnouncement(isCopied ? 'Copied' : undefined);

  useEffect(() => {
    if (copiedText === null) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setCopiedText(null), CONFIRMATION_MS);
    return () => clearTimeout(timeoutId);
  }, [copiedText]);

  async function copyText(): Promise<void> {
    try {
      await clipboardService.writeText(text);
      setCopiedText(text);
    } catch (error) {
      console.error(`writeText failed: characterCount=${text.length}`, error);
      showErrorToast('Could not copy', 'Press and hold the text to select it.');
    }
  }

  return (
    <Touchable aria-label="Copy" onPress={copyText} style={styles.button}>
      <Icon icon={isCopied ? Check : Copy} size={16} color={color} />
      <Text variant="secondaryStrong" color={color} isCompact>
        {isCopied ? 'Copied' : 'Copy'}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
});
