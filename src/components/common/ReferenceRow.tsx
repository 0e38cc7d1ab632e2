import type { ReactNode } from 'react';
import { useCopyText } from '../../hooks';
import { DetailRow } from '../ui';

export function ReferenceRow({ reference }: { reference: string }): ReactNode {
  const copyText = useCopyText();
  return (
    <DetailRow
      label="Reference"
      value={reference}
      icon="content-copy"
      onPress={() => copyText(reference, 'Reference')}
    />
  );
}
