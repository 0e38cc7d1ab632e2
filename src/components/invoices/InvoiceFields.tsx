import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { INVOICE_LIMITS } from '../../utils/invoices';
import { SwitchField, TextField } from '../form';
import { Row } from '../ui';
import { CustomerField } from './CustomerField';
import { InvoiceCurrencyField } from './InvoiceCurrencyField';
import type { InvoiceFormProps } from './invoiceForm';
import { ItemsField } from './ItemsField';
import { TaxFields } from './TaxFields';

/** What an invoice bills. `dueField` stands beside the currency. */
export function InvoiceFields({
  form,
  dueField,
}: InvoiceFormProps & { dueField: ReactNode }): ReactNode {
  return (
    <>
      <CustomerField form={form} />
      <ItemsField form={form} />
      <Row align="flex-start" gap="sm" style={styles.row}>
        <View style={styles.currency}>
          <InvoiceCurrencyField form={form} />
        </View>
        <View style={styles.due}>{dueField}</View>
      </Row>
      <TaxFields form={form} />
      <TextField
        control={form.control}
        name="note"
        label="Note"
        icon="notes"
        placeholder="Optional. Your customer sees it."
        multiline
        validate={(text) =>
          text.trim().length > INVOICE_LIMITS.noteLength
            ? `Use at most ${INVOICE_LIMITS.noteLength} characters.`
            : undefined
        }
      />
      <SwitchField
        control={form.control}
        name="allowsPartPayments"
        label="Allow part payments"
        hint="Your customer can pay in instalments."
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  currency: { flexGrow: 1, flexBasis: 122 },
  due: { flexGrow: 1, flexBasis: 156 },
});
