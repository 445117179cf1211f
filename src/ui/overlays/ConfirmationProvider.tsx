import {createContext, useCallback, useContext, useState} from 'react';
import type {ReactNode} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {Button} from '../controls/Button';
import type {ButtonVariant} from '../controls/Button';
import {Text} from '../controls/Text';
import {Column} from '../layout/flex';
import {SPACING} from '../theme';
import {Dialog} from './Dialog';

type Confirmation = {
  title: string;
  message: string;
  actions: {label: string; variant?: ButtonVariant; onPress: () => void}[];
  cancelLabel?: string;
};

type RequestConfirmation = (confirmation: Confirmation) => void;

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function ConfirmationProvider({children}: {children: ReactNode}): ReactNode {
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);

  const requestConfirmation = useCallback((request: Confirmation) => {
    Keyboard.dismiss();
    setConfirmation(request);
  }, []);

  function closeDialog(): void {
    setConfirmation(null);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {confirmation && (
        <Dialog title={confirmation.title} onClose={closeDialog}>
          <Text color="muted">{confirmation.message}</Text>
          <Column gap="sm" style={styles.actions}>
            {confirmation.actions.map(action => (
              <Button
                key={action.label}
                {...action}
                onPress={() => {
                  closeDialog();
                  action.onPress();
                }}
              />
            ))}
            <Button
              label={confirmation.cancelLabel ?? 'Cancel'}
              variant="neutral"
              onPress={closeDialog}
            />
          </Column>
        </Dialog>
      )}
    </ConfirmationContext>
  );
}

/** Returns the function that opens a dialog with `actions` and a cancel button. */
export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = useContext(ConfirmationContext);
  if (requestConfirmation === null) {
    throw new Error('useConfirmation requires a ConfirmationProvider');
  }
  return requestConfirmation;
}

const styles = StyleSheet.create({actions: {marginTop: SPACING.md}});
