import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ButtonPair } from '@/components/ButtonPair';
import { ListCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { ModalSheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useState, type ReactElement } from 'react';

import { BILLING_OUTCOMES, type BillingOutcome, type FakeBilling } from '../billing.fake';
import { SAMPLE_PROFILE_NAME, SAMPLE_SESSION_COUNT } from './sampleProfile';

const OUTCOME_TEXTS: Record<BillingOutcome, { title: string; subtitle: string }> = {
  success: { title: 'Success', subtitle: 'Every call succeeds' },
  pending: { title: 'Pending', subtitle: 'A purchase waits for approval' },
  cancelled: { title: 'Cancelled', subtitle: 'The user dismisses the store’s sheet' },
  error: { title: 'Error', subtitle: 'The store is unavailable' },
  timeout: { title: 'Timeout', subtitle: 'No call ever answers' },
};

interface DevSheetProps {
  billing: FakeBilling;
  onLoadSampleData: () => Promise<void>;
  onClose: () => void;
}

function OutcomePicker({ billing }: Pick<DevSheetProps, 'billing'>): ReactElement {
  const [selectedOutcome, setSelectedOutcome] = useState(billing.getOptions().outcome);
  return (
    <ListCard role="radiogroup">
      {BILLING_OUTCOMES.map((outcome) => (
        <ListRow
          key={outcome}
          {...OUTCOME_TEXTS[outcome]}
          role="radio"
          aria-checked={outcome === selectedOutcome}
          trailing={outcome === selectedOutcome && <Icon name="checkmark" color="primary" />}
          onPress={() => {
            billing.setOptions({ outcome });
            setSelectedOutcome(outcome);
          }}
        />
      ))}
    </ListCard>
  );
}

export function DevSheet({ billing, onLoadSampleData, onClose }: DevSheetProps): ReactElement {
  const [isLoading, setIsLoading] = useState(false);
  const [loadError, setLoadError] = useState<string | null>(null);

  function runAndClose(action: () => void): void {
    action();
    onClose();
  }

  function loadSampleData(): void {
    setIsLoading(true);
    onLoadSampleData().then(onClose, (error: unknown) => {
      setLoadError(String(error));
      setIsLoading(false);
    });
  }

  return (
    <ModalSheet title="Developer panel" subtitle="Not part of a release build" onClose={onClose}>
      <SectionLabel>Billing outcome</SectionLabel>
      <OutcomePicker billing={billing} />
      <SectionLabel>Store events</SectionLabel>
      <ButtonPair
        secondary={{
          variant: 'danger',
          label: 'Refund',
          onPress: () => runAndClose(billing.refundPurchase),
        }}
        primary={{
          variant: 'secondary',
          label: 'Approve purchase',
          onPress: () => runAndClose(billing.approvePurchase),
        }}
      />
      <SectionLabel>Data</SectionLabel>
      {loadError !== null && (
        <Banner tone="danger" icon="alert-circle" title="Nothing was loaded" message={loadError} />
      )}
      <Button
        variant="secondary"
        label="Load sample data"
        isBusy={isLoading}
        onPress={loadSampleData}
      />
      <Text variant="caption" color="textSecondary" align="center">
        Adds or replaces the profile “{SAMPLE_PROFILE_NAME}”, with {SAMPLE_SESSION_COUNT} sessions,
        and activates it. Switching back needs Premium.
      </Text>
    </ModalSheet>
  );
}
