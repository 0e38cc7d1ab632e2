import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useDates, useFormSubmit, useIsOnline, useMoneyFormatter, useToast } from '../../hooks';
import { useApproveRequest } from '../../hooks/useApprovals';
import { useMissingAmount } from '../../hooks/useBalances';
import { useApprovalQuote } from '../../hooks/useQuote';
import type { Approval } from '../../services/api';
import { InsufficientFundsBanner } from '../balances/InsufficientFundsBanner';
import { FormScreen, Receipt } from '../common';
import { Button, Card, DetailRow, SlideToConfirm } from '../ui';
import { QuoteCard } from './QuoteCard';
import { getMissingQuoteReason, summarizeQuote } from './quoteText';
import { RejectSheet } from './RejectSheet';

interface ApprovalReviewProps {
  approval: Approval;
  /** `DetailRow`s of the transfer or schedule. */
  children: ReactNode;
}

/** Replaces the detail screen of a transfer or schedule that the member can approve. */
export function ApprovalReview({ approval, children }: ApprovalReviewProps): ReactNode {
  const { destination } = approval;
  const isScheduled = approval.subject.type === 'schedule';
  const formatMoney = useMoneyFormatter();
  const { formatDateAndTime } = useDates();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const [isRejecting, setIsRejecting] = useState(false);
  const liveQuote = useApprovalQuote(approval.id);
  const { quote } = liveQuote;
  const approve = useApproveRequest(approval.id, liveQuote.sendWithQuote);
  const missingMinor = useMissingAmount(isScheduled ? undefined : quote);

  const form = useForm();
  const submit = useFormSubmit(form, async () => {
    if (quote && (await approve.run(undefined, `Approve ${summarizeQuote(quote, formatMoney)}`)))
      showToast('Request approved');
  });

  return (
    <FormScreen
      title="Review request"
      form={form}
      background="canvas"
      offlineMessage="Approvals need a connection"
      footer={
        <SlideToConfirm
          label={isScheduled ? 'Slide to approve' : 'Slide to approve and send'}
          offlineLabel="Reconnect to approve"
          disabledReason={
            approve.blockedReason ??
            getMissingQuoteReason(liveQuote) ??
            (missingMinor > 0 ? 'Not enough in your balance' : null)
          }
          isLoading={approve.isPending}
          onConfirm={submit}
        />
      }
    >
      <Receipt
        icon="how-to-reg"
        tone="warning"
        amount={approval}
        subtitle={`to ${destination.name}`}
      />
      {missingMinor > 0 && (
        <InsufficientFundsBanner currency={approval.currency} missingMinor={missingMinor} />
      )}
      <Card>
        <DetailRow label="To" value={destination.description} />
        {destination.accountNumber && (
          <DetailRow label="Account number" value={destination.accountNumber} />
        )}
        {children}
        <DetailRow label="Asked by" value={approval.requestedByName} />
        <DetailRow label="Decide by" value={formatDateAndTime(approval.expiresAt)} />
      </Card>
      <QuoteCard liveQuote={liveQuote} isScheduled={isScheduled} />
      <Button
        variant="dangerSecondary"
        label="Reject"
        disabled={!isOnline}
        onPress={() => setIsRejecting(true)}
      />
      <RejectSheet
        approvalId={approval.id}
        isOpen={isRejecting}
        onClose={() => setIsRejecting(false)}
      />
    </FormScreen>
  );
}
