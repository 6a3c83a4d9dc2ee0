import type { ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { sessionDetailStrings } from '@/i18n/sessionDetailStrings';

export function TermsSheet({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Sheet title={sessionDetailStrings.termsTitle} onClose={onClose}>
      <ListCard>
        {sessionDetailStrings.terms.map(({ name, meaning }) => (
          <ListRow key={name} accessible title={name} subtitle={meaning} />
        ))}
      </ListCard>
    </Sheet>
  );
}
