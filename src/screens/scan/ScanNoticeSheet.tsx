import { useState, type ReactNode } from 'react';
import { Button, ButtonRow, Card, Sheet, Stack, Text } from '../../components/ui';
import { useCopyText } from '../../hooks';
import type { ScanNotice } from './useScanHandler';

interface ScanNoticeSheetProps {
  notice: ScanNotice | null;
  onClose: () => void;
}

export function ScanNoticeSheet({ notice, onClose }: ScanNoticeSheetProps): ReactNode {
  const copyText = useCopyText();
  // The last notice stays rendered while the sheet closes.
  const [lastNotice, setLastNotice] = useState(notice);
  if (notice && notice !== lastNotice) setLastNotice(notice);
  if (!lastNotice) return null;
  const { title, message, text } = lastNotice;
  return (
    <Sheet title={title} isOpen={notice !== null} onClose={onClose}>
      <Stack>
        <Text color="textSubtle">{message}</Text>
        {text ? (
          <Card tone="neutral">
            <Text selectable>{text}</Text>
          </Card>
        ) : null}
        <ButtonRow>
          {text ? (
            <Button variant="secondary" label="Copy" onPress={() => copyText(text, 'Text')} />
          ) : null}
          <Button label="Scan again" onPress={onClose} />
        </ButtonRow>
      </Stack>
    </Sheet>
  );
}
