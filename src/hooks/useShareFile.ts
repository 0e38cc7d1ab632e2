import { useMutation } from '@tanstack/react-query';
import { useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { client } from '../services/api/generated/client.gen';
import type { LocalFile } from '../services/device/types';
import { useAppSelector } from '../store';
import { useBusiness } from './useAccount';
import { useDeviceServices } from './useDeviceServices';
import { useToast } from './useToast';

interface FileShare<Input> {
  share: (input: Input) => void;
  isPending: boolean;
}

function useShareFile<Input>(
  createFile: (input: Input) => Promise<LocalFile>,
  failureMessage: string,
): FileShare<Input> {
  const { share } = useDeviceServices();
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: async (input: Input) => share.shareFile(await createFile(input)),
    onError: () => showToast(failureMessage, 'error'),
  });
  return { share: (input) => mutate(input), isPending };
}

/** Shares the view that receives `ref`, normally a `Receipt`, as an image. */
export function useShareReceipt(
  fileName = 'receipt.png',
): FileShare<void> & { ref: RefObject<View | null> } {
  const { viewCapture } = useDeviceServices();
  const ref = useRef<View>(null);
  return {
    ref,
    ...useShareFile<void>(
      () => viewCapture.captureView(ref, fileName),
      'We couldn’t share the receipt. Try again.',
    ),
  };
}

interface BusinessDownload {
  /** Relative to the active business, for example `invoices/{id}/pdf` with the id filled in. */
  path: string;
  query?: Record<string, unknown>;
  fileName: string;
  mimeType: string;
}

/** Downloads a file of the active business and opens the share sheet. */
export function useShareDownload(): FileShare<BusinessDownload> {
  const { files } = useDeviceServices();
  const businessId = useBusiness().id;
  const sessionToken = useAppSelector((state) => state.session.credentials?.token ?? '');
  return useShareFile(
    ({ path, query, ...file }) =>
      files.downloadFile({
        ...file,
        sessionToken,
        url: client.buildUrl({ url: `/v1/businesses/${businessId}/${path}`, query }),
      }),
    'We couldn’t get the file. Check your connection and try again.',
  );
}
