import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../theme/theme';
import { radius, space, washOf, type WashTone } from '../theme/tokens';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  tone?: WashTone;
  icon?: IconName;
  /** Buttons that act on the message. */
  children?: ReactNode;
  /** Goes on the message. */
  testID?: string;
}

export function Notice({
  message,
  tone = 'quiet',
  icon = tone === 'danger' || tone === 'caution' ? 'alert' : 'info',
  children,
  testID,
}: NoticeProps): ReactElement {
  const backgroundColor = washOf(useColors(), tone);
  return (
    <Stack gap="sm" style={[styles.notice, { backgroundColor }]}>
      <Row align="flex-start" role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite">
        <Icon name={icon} tone={tone} />
        <Text testID={testID}>{message}</Text>
      </Row>
      {children ? <Row wrap>{children}</Row> : null}
    </Stack>
  );
}

/** Shows nothing while there is no error. */
export function ErrorNotice({
  error,
  testID,
}: {
  error: string | null;
  testID?: string;
}): ReactElement | null {
  return error === null ? null : <Notice tone="danger" message={error} testID={testID} />;
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.regular },
});
