import type { ReactNode } from 'react';
import { QueryScreen } from '../../components/common';
import {
  Banner,
  Button,
  Card,
  DetailHeader,
  DetailRow,
  IconTile,
  Section,
} from '../../components/ui';
import {
  BUSINESS_TYPE_LABELS,
  LEGAL_FIELD_LABELS,
  VERIFICATION_STATUSES,
} from '../../constants/business';
import { useBusinessMutation, useDates, useOpenRoute, useReference, useToast } from '../../hooks';
import { useBusinessDetails } from '../../hooks/useBusinesses';
import { submitVerification, type BusinessDetails, type Verification } from '../../services/api';
import type { Tone } from '../../theme';
import type { IconName } from '../../types/icons';
import { hasPassedOrAwaitsReview, LEGAL_FIELDS } from './businessDetailsForm';

const HEADERS: Record<
  Verification['state'],
  { icon: IconName; tone: Tone; title: string; message: string }
> = {
  not_submitted: {
    icon: 'shield',
    tone: 'info',
    title: 'Verify your business',
    message: 'Verified businesses can request card terminals.',
  },
  in_review: {
    icon: 'hourglass-top',
    tone: 'warning',
    title: 'We’re checking your details',
    message: 'We’ll notify you when it’s done. You can keep getting paid meanwhile.',
  },
  verified: {
    icon: 'verified-user',
    tone: 'brand',
    title: 'Your business is verified',
    message: 'There’s nothing more to do.',
  },
  rejected: {
    icon: 'gpp-bad',
    tone: 'danger',
    title: 'We couldn’t verify your details',
    message: 'Correct them, then submit them again.',
  },
};

function LegalDetailsCard({ details }: { details: BusinessDetails }): ReactNode {
  const { missingFields, submittedAt } = details.verification;
  const { getCountryName } = useReference();
  const { formatDateAndTime } = useDates();
  const values = {
    ...details,
    businessType: details.businessType && BUSINESS_TYPE_LABELS[details.businessType],
  };
  return (
    <Card>
      {LEGAL_FIELDS.map((field) =>
        missingFields.includes(field) ? (
          <DetailRow
            key={field}
            label={LEGAL_FIELD_LABELS[field]}
            value="Missing"
            valueColor="warning"
          />
        ) : (
          <DetailRow
            key={field}
            label={LEGAL_FIELD_LABELS[field]}
            value={values[field] ?? 'None'}
          />
        ),
      )}
      <DetailRow label="Country" value={getCountryName(details.country)} />
      {submittedAt && <DetailRow label="Submitted" value={formatDateAndTime(submittedAt)} />}
    </Card>
  );
}

export default function VerificationScreen(): ReactNode {
  const openRoute = useOpenRoute();
  const showToast = useToast();
  const submit = useBusinessMutation((businessId) => submitVerification({ path: { businessId } }));
  const openDetails = (): void => openRoute('BusinessDetails');

  function renderFooter(details: BusinessDetails): ReactNode {
    const { state, missingFields } = details.verification;
    if (hasPassedOrAwaitsReview(details)) return null;
    if (missingFields.length > 0)
      return <Button label="Add missing details" onPress={openDetails} />;
    return (
      <Button
        label={state === 'rejected' ? 'Submit again' : 'Submit for review'}
        onPress={() => submit.mutate(undefined, () => showToast('Submitted for review'))}
        isLoading={submit.isPending}
      />
    );
  }

  return (
    <QueryScreen title="Verification" query={useBusinessDetails()} renderFooter={renderFooter}>
      {(details) => {
        const { state, rejectionReason } = details.verification;
        const { icon, tone, title, message } = HEADERS[state];
        return (
          <>
            <DetailHeader
              leading={<IconTile icon={icon} tone={tone} size={60} isRound />}
              title={title}
              message={message}
              status={VERIFICATION_STATUSES[state]}
            />
            {rejectionReason && (
              <Banner icon="error-outline" tone="danger" title="Reason" message={rejectionReason} />
            )}
            <Section title="Legal details" action={{ label: 'Edit', onPress: openDetails }}>
              <LegalDetailsCard details={details} />
            </Section>
          </>
        );
      }}
    </QueryScreen>
  );
}
