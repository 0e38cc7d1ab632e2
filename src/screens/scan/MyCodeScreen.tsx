import type { ReactNode } from 'react';
import { View } from 'react-native';
import { QrCodeCard, Screen } from '../../components/common';
import { Avatar, Button, Text } from '../../components/ui';
import { DetailHeader } from '../../components/ui/DetailHeader';
import { useBusiness, useShareReceipt } from '../../hooks';
import { createStyles } from '../../theme';
import { createBusinessCode } from './scannedCode';

export default function MyCodeScreen(): ReactNode {
  const styles = useStyles();
  const { name, handle } = useBusiness();
  const image = useShareReceipt(`tillwell-${handle}.png`);
  return (
    <Screen
      title="My code"
      footer={
        <Button
          label="Share code"
          icon="ios-share"
          isLoading={image.isPending}
          onPress={image.share}
        />
      }
    >
      <View ref={image.ref} collapsable={false} style={styles.image}>
        <QrCodeCard label="Handle" value={`@${handle}`} encodedValue={createBusinessCode(handle)}>
          <DetailHeader leading={<Avatar name={name} tone="inverse" />} title={name} />
        </QrCodeCard>
      </View>
      <Text color="textSubtle" align="center">
        Another Tillwell business can scan this to send you money, instantly and for free.
      </Text>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({ image: { backgroundColor: colors.canvas } }));
