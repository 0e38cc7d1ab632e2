import { useState, type ReactNode } from 'react';
import {
  Avatar,
  Banner,
  Button,
  Card,
  IconTile,
  ListCard,
  ListRow,
  Pills,
  Text,
  TextButton,
} from '../../components/ui';
import { useReference } from '../../hooks';
import type { CustomerImportPreview } from '../../services/api';
import { formatCount } from '../../utils/text';

const PAGE_SIZE = 25;
const MAX_LINE_COUNT = 8;

type Outcome = 'added' | 'duplicate' | 'rejected';

const OUTCOME_LABELS: Record<Outcome, string> = {
  added: 'New',
  duplicate: 'Duplicates',
  rejected: 'Problems',
};

const EMPTY_MESSAGES: Record<Outcome, string> = {
  added: 'There are no new customers in this file.',
  duplicate: 'There are no duplicates.',
  rejected: 'Every row is fine.',
};

function OutcomeRows({
  preview,
  outcome,
}: {
  preview: CustomerImportPreview;
  outcome: Outcome;
}): ReactNode {
  const { getCountryName } = useReference();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const rows = preview[`${outcome}Rows`];
  const unlistedCount = preview[`${outcome}Count`] - rows.length;
  if (rows.length === 0) {
    return (
      <Card>
        <Text color="textSubtle" align="center">
          {EMPTY_MESSAGES[outcome]}
        </Text>
      </Card>
    );
  }
  return (
    <>
      <ListCard>
        {rows
          .slice(0, shownCount)
          .map((row) =>
            'reason' in row ? (
              <ListRow
                key={row.rowNumber}
                title={[`Row ${row.rowNumber}`, row.name].filter(Boolean).join(' · ')}
                subtitle={row.reason}
                subtitleLineCount={MAX_LINE_COUNT}
                leading={
                  outcome === 'rejected' ? (
                    <IconTile icon="error-outline" tone="danger" isRound />
                  ) : (
                    <IconTile icon="content-copy" tone="neutral" isRound />
                  )
                }
              />
            ) : (
              <ListRow
                key={row.rowNumber}
                title={row.name}
                subtitle={[
                  row.email,
                  [row.phone, getCountryName(row.country)].filter(Boolean).join(' · '),
                ]
                  .filter(Boolean)
                  .join('\n')}
                subtitleLineCount={MAX_LINE_COUNT}
                leading={<Avatar name={row.name} />}
              />
            ),
          )}
      </ListCard>
      {shownCount < rows.length && (
        <Button
          variant="neutral"
          size="small"
          label="Show more"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
      {shownCount >= rows.length && unlistedCount > 0 && (
        <Text
          variant="secondary"
          align="center"
        >{`And ${formatCount(unlistedCount, 'more row')}`}</Text>
      )}
    </>
  );
}

interface ImportPreviewProps {
  fileName: string;
  preview: CustomerImportPreview;
  canChangeFile: boolean;
  onChangeFile: () => void;
}

export function ImportPreview({
  fileName,
  preview,
  canChangeFile,
  onChangeFile,
}: ImportPreviewProps): ReactNode {
  const { addedCount, duplicateCount, rejectedCount, ignoredHeadings } = preview;
  const outcomes = ['added', 'duplicate', 'rejected'] as const;
  const [outcome, setOutcome] = useState<Outcome>(
    outcomes.find((value) => preview[`${value}Count`] > 0) ?? 'added',
  );
  return (
    <>
      <ListCard>
        <ListRow
          title={fileName}
          subtitle={formatCount(addedCount + duplicateCount + rejectedCount, 'row')}
          leading={<IconTile icon="description" />}
          trailing={
            <TextButton
              label="Change"
              accessibilityLabel="Change file"
              disabled={!canChangeFile}
              onPress={onChangeFile}
            />
          }
        />
      </ListCard>
      {rejectedCount > 0 && (
        <Banner
          icon="error-outline"
          tone="warning"
          title={`${formatCount(rejectedCount, 'row')} can’t be added`}
          message="Fix the file and import it again. No one is added twice."
          onPress={() => setOutcome('rejected')}
        />
      )}
      {ignoredHeadings.length > 0 && (
        <Banner
          icon="view-column"
          tone="info"
          message={`Columns left out: ${ignoredHeadings.join(', ')}`}
        />
      )}
      <Pills
        label="Show"
        isWrapped
        options={outcomes.map((value) => ({
          value,
          label: `${OUTCOME_LABELS[value]} · ${preview[`${value}Count`].toLocaleString('en')}`,
        }))}
        value={outcome}
        onChange={setOutcome}
      />
      <OutcomeRows key={outcome} preview={preview} outcome={outcome} />
    </>
  );
}
