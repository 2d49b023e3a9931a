import { linkUrl } from '@pace/core/sharing/links';
import type { ShareLink } from '@pace/core/sharing/types';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-qr-code';
import { AfterAnswer } from '../../components/AfterAnswer';
import { Text } from '../../components/Text';
import { useClient } from '../../hooks/useClient';
import { lightPalette, radius, space } from '../../theme/tokens';

const QR_SIZE = 168;
const Qr = memo(QRCode);

/** The link to scan, and under it to read. */
export function LinkQr({ link, testID }: { link: ShareLink; testID: string }): ReactElement {
  const url = linkUrl(useClient().platform.serverUrl, link);
  return (
    <>
      <View accessible role="img" aria-label="QR code of the link" style={styles.paper}>
        <AfterAnswer>
          <Qr value={url} size={QR_SIZE} level="M" />
        </AfterAnswer>
      </View>
      <Text variant="small" tone="quiet" align="center" selectable testID={testID}>
        {url}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  // Cameras need a light margin, in dark mode too.
  paper: {
    alignSelf: 'center',
    width: QR_SIZE + 2 * space.lg,
    height: QR_SIZE + 2 * space.lg,
    padding: space.lg,
    borderRadius: radius.regular,
    backgroundColor: lightPalette.surface,
  },
});
