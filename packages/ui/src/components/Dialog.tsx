import { useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction } from '../hooks/useAction';
import { useIsWide } from '../hooks/useIsWide';
import { useAppNavigation } from '../navigation/routes';
import { makeStyles } from '../theme/theme';
import { radius, size, space } from '../theme/tokens';
import { Button, IconButton } from './Button';
import { Row } from './Layout';
import { ErrorNotice } from './Notice';
import { Overlay } from './Overlay';
import { Heading, Text } from './Text';

interface DialogProps {
  title: string;
  onClose(): void;
  /** For a menu of `ListRow`s. */
  flush?: boolean;
  children: ReactNode;
  testID?: string;
}

/**
 * A bottom sheet on a phone, centred on a wide screen; render it only while it is open. A touch
 * outside does not close it, so a slip of the thumb loses no typed text.
 */
export function Dialog({ title, onClose, flush, children, testID }: DialogProps): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  // Whatever opens another screen closes it: a row of its own, a link, or the browser's Forward.
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);
  return (
    <Overlay label={title} onDismiss={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, isWide && styles.centred, { paddingTop: insets.top + space.lg }]}
      >
        <View style={[styles.sheet, isWide && styles.floating]} testID={testID}>
          <Row justify="space-between" style={styles.header}>
            <Heading variant="figure">{title}</Heading>
            <IconButton icon="close" label="Close" onPress={onClose} testID="dialog.close" />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              !flush && styles.content,
              { paddingBottom: insets.bottom + space.lg },
            ]}
            testID="dialog.scroll"
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

interface ConfirmationProps extends Pick<DialogProps, 'onClose'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** The dialog closes when this succeeds, and shows the error when it fails. */
  onConfirm(): unknown;
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  ...confirmation
}: ConfirmationProps & Pick<DialogProps, 'title'>): ReactElement {
  return (
    <Dialog title={title} onClose={confirmation.onClose}>
      <Confirmation {...confirmation} />
    </Dialog>
  );
}

/** The question alone, as a step of a dialog that is already open. */
export function Confirmation({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  onConfirm,
  onClose,
  children,
}: ConfirmationProps): ReactElement {
  const confirm = useAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <>
      <Text testID="confirm.message">{message}</Text>
      {children}
      <ErrorNotice error={confirm.error} testID="confirm.error" />
      <Row wrap>
        <Button grow label={cancelLabel} onPress={onClose} testID="confirm.no" />
        <Button
          grow
          kind={destructive ? 'danger' : 'primary'}
          label={confirmLabel}
          busy={confirm.busy}
          onPress={confirm.run}
          testID="confirm.yes"
        />
      </Row>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  centred: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: size.narrowPage,
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: '0 8px 32px rgba(0, 0, 0, 0.3)',
  },
  floating: { maxWidth: size.dialog, borderRadius: radius.sheet, marginBottom: space.lg },
  header: { paddingLeft: space.lg, padding: space.sm },
  content: { gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.xs },
}));
