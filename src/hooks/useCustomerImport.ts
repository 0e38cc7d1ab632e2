import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { FILE_TOO_LARGE_MESSAGE, IMPORT_LIMITS } from '../../server/src/portable/import-limits';
import {
  ApiError,
  confirmCustomerImport,
  getErrorMessage,
  previewCustomerImport,
  type ConfirmCustomerImportData,
  type CustomerImportPreview,
  type CustomerImportResult,
} from '../services/api';
import { useBusinessMutation } from './useApiMutation';
import { useDeviceServices } from './useDeviceServices';

/** The largest file takes about two minutes to upload at 500 kbit/s. */
const UPLOAD_TIMEOUT_MS = 150_000;

type ImportRequest = ConfirmCustomerImportData['body'];

type ImportStep =
  | { name: 'choose'; errorMessage?: string }
  | { name: 'preview'; fileName: string; preview: CustomerImportPreview; request: ImportRequest }
  | { name: 'done'; result: CustomerImportResult };

interface CustomerImport {
  step: ImportStep;
  isReading: boolean;
  isConfirming: boolean;
  chooseFile: () => Promise<void>;
  /** A failure leaves the preview in place, and a retry sends the same import id. */
  confirmImport: () => void;
}

export function useCustomerImport(): CustomerImport {
  const { files, crashReporter } = useDeviceServices();
  const [step, setStep] = useState<ImportStep>({ name: 'choose' });
  const [isReading, setIsReading] = useState(false);
  const previewing = useBusinessMutation((businessId, contentBase64: string) =>
    previewCustomerImport({
      path: { businessId },
      body: { contentBase64 },
      timeout: UPLOAD_TIMEOUT_MS,
    }),
  );
  const confirmation = useBusinessMutation((businessId, body: ImportRequest) =>
    confirmCustomerImport({ path: { businessId }, body, timeout: UPLOAD_TIMEOUT_MS }),
  );

  function showError(errorMessage: string): void {
    setStep({ name: 'choose', errorMessage });
  }

  async function previewPickedFile(): Promise<void> {
    const picked = await files.pickCsvFile(IMPORT_LIMITS.sizeBytes);
    if (picked.status === 'tooLarge') showError(FILE_TOO_LARGE_MESSAGE);
    if (picked.status !== 'picked') return;
    const { name: fileName, contentBase64 } = picked.file;
    const preview = await previewing.mutateAsync(contentBase64);
    setStep({ name: 'preview', fileName, preview, request: { id: createUuid(), contentBase64 } });
  }

  async function chooseFile(): Promise<void> {
    setIsReading(true);
    await previewPickedFile().catch((error: Error) => {
      if (error instanceof ApiError) return showError(getErrorMessage(error));
      crashReporter.recordError(error);
      showError('It wouldn’t open. Save a copy on this phone and choose that.');
    });
    setIsReading(false);
  }

  function confirmImport(): void {
    if (step.name === 'preview')
      confirmation.mutate(step.request, (result) => setStep({ name: 'done', result }));
  }

  return { step, isReading, isConfirming: confirmation.isPending, chooseFile, confirmImport };
}
