import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../ui/controls/Button';
import {TextField} from '../../ui/forms/fields';
import {ButtonRow} from '../../ui/layout/ButtonRow';
import {Screen, ScrollContent} from '../../ui/layout/Screen';
import {useConfirmation} from '../../ui/overlays/ConfirmationProvider';

type SourceStepProps = {
  header: ReactNode;
  isIncident: boolean;
  /** Explains how to get the input. */
  guide: ReactNode;
  submitLabel: string;
  text: string;
  onChangeText: (text: string) => void;
  /** Reads the clipboard without showing its text, which can have megabytes. */
  onPaste: () => void;
  onReadText: () => void;
  onChooseFile: () => void;
};

export function SourceStep({
  header,
  isIncident,
  guide,
  submitLabel,
  text,
  onChangeText,
  onPaste,
  onReadText,
  onChooseFile,
}: SourceStepProps): ReactNode {
  const hasText = /\S/.test(text);
  const isTextPrimary = hasText || isIncident;
  const requestConfirmation = useConfirmation();

  function replaceTextWithFile(): void {
    onChangeText('');
    onChooseFile();
  }

  function confirmDiscardingText(): void {
    requestConfirmation({
      title: 'Discard the pasted text?',
      message: 'An import reads either text or a file.',
      actions: [
        {label: 'Discard and choose file', variant: 'danger', onPress: replaceTextWithFile},
      ],
    });
  }

  const footer = (
    <ButtonRow>
      <Button
        label="Choose file"
        icon={FolderOpen}
        variant={isTextPrimary ? 'secondary' : 'primary'}
        onPress={hasText ? confirmDiscardingText : onChooseFile}
      />
      {hasText ? (
        <Button label={submitLabel} onPress={onReadText} />
      ) : (
        <Button
          label="Paste"
          icon={ClipboardPaste}
          variant={isIncident ? 'primary' : 'secondary'}
          onPress={onPaste}
        />
      )}
    </ButtonRow>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        <TextField
          label={isIncident ? 'Kafka output' : 'Paste text, or choose a file'}
          placeholder={
            isIncident ? 'Paste consumer group output' : 'Tool output, spreadsheet cells or JSON'
          }
          hint={
            isIncident
              ? 'Two runs, a minute apart, give the rates. Prompts and log lines can stay in.'
              : 'Prompts, commands and log lines can stay in. Nothing leaves this phone.'
          }
          kind="code"
          multiline
          value={text}
          onChangeText={onChangeText}
          style={isTextPrimary ? styles.tallInput : styles.input}
        />
        {guide}
      </ScrollContent>
    </Screen>
  );
}

// A fixed height makes long text scroll inside the input.
const styles = StyleSheet.create({input: {height: 96}, tallInput: {height: 168}});
