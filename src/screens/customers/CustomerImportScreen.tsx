import type { ReactNode } from 'react';
import { Receipt, Screen } from '../../components/common';
import { Banner, Button, Card, DetailHeader, DetailRow, IconTile, Text } from '../../components/ui';
import { useBusiness, useIsOnline, useReference } from '../../hooks';
import { useCustomerImport } from '../../hooks/useCustomerImport';
import type { ScreenProps } from '../../types/routes';
import { formatCount } from '../../utils/text';
import { ImportPreview } from './ImportPreview';

const FRAME_PROPS = { title: 'Import customers', offlineMessage: 'Importing needs a connection' };

function ImportGuide(): ReactNode {
  const countryName = useReference().getCountryName(useBusiness().country);
  return (
    <>
      <DetailHeader
        leading={<IconTile icon="upload-file" size={60} isRound />}
        title="Bring your customer list"
        message="Choose a CSV file from Excel, Google Sheets, Numbers or your contacts. You’ll check it before anyone is added."
      />
      <Card title="Columns, in any order">
        <DetailRow label="Name" value="Full, or first and last" />
        <DetailRow label="Email" value="Optional" />
        <DetailRow label="Phone" value="Optional" />
        <DetailRow label="Country" value={`${countryName} if empty`} />
      </Card>
      <Text variant="secondary" align="center">
        Up to 10,000 rows or 5 MB. In Excel, save as “CSV UTF-8”.
      </Text>
    </>
  );
}

export default function CustomerImportScreen({
  navigation,
}: ScreenProps<'CustomerImport'>): ReactNode {
  const { step, isReading, isConfirming, chooseFile, confirmImport } = useCustomerImport();
  const isOffline = !useIsOnline();
  const renderChooseButton = (label: string): ReactNode => (
    <Button
      icon="upload-file"
      label={label}
      isLoading={isReading}
      disabled={isOffline}
      onPress={chooseFile}
    />
  );

  if (step.name === 'done') {
    const { addedCount, duplicateCount, rejectedCount } = step.result;
    return (
      <Screen
        {...FRAME_PROPS}
        key={step.name}
        footer={<Button label="See customers" onPress={() => navigation.popTo('Customers')} />}
      >
        <Receipt
          icon="check"
          tone="brand"
          title={`${formatCount(addedCount, 'customer')} added`}
          subtitle="They’re ready to invoice."
        >
          <Card>
            <DetailRow label="Duplicates skipped" value={duplicateCount.toLocaleString('en')} />
            <DetailRow label="Rows with problems" value={rejectedCount.toLocaleString('en')} />
          </Card>
        </Receipt>
      </Screen>
    );
  }

  if (step.name === 'preview') {
    const { addedCount } = step.preview;
    const confirmButton = (
      <Button
        label={`Add ${formatCount(addedCount, 'customer')}`}
        isLoading={isReading || isConfirming}
        disabled={isOffline}
        onPress={confirmImport}
      />
    );
    return (
      <Screen
        {...FRAME_PROPS}
        key={step.request.id}
        footer={addedCount > 0 ? confirmButton : renderChooseButton('Choose another file')}
      >
        <ImportPreview
          fileName={step.fileName}
          preview={step.preview}
          canChangeFile={!isReading && !isConfirming && !isOffline}
          onChangeFile={chooseFile}
        />
      </Screen>
    );
  }

  return (
    <Screen {...FRAME_PROPS} footer={renderChooseButton('Choose a file')}>
      {step.errorMessage && (
        <Banner
          icon="error-outline"
          tone="danger"
          title="We couldn’t use that file"
          message={step.errorMessage}
        />
      )}
      <ImportGuide />
    </Screen>
  );
}
