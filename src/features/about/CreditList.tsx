import { useState, type ReactElement } from 'react';

import { Card, ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { Credit } from '@/content/credits';
import licenses from '@/content/licenses.json';

interface CreditSheetProps {
  credit: Credit;
  onClose: () => void;
}

function CreditSheet({ credit, onClose }: CreditSheetProps): ReactElement {
  const license = licenses[credit.licenseId];
  return (
    <Sheet title={credit.name} subtitle={license.name} onClose={onClose}>
      <Card>
        <Text variant="smallLabel" weight="regular" selectable>
          {credit.notice}
        </Text>
      </Card>
      {license.paragraphs.map((paragraph) => (
        <Text key={paragraph} variant="caption" color="textSecondary" selectable>
          {paragraph}
        </Text>
      ))}
    </Sheet>
  );
}

/** Each row opens its notice and license. */
export function CreditList({ credits }: { credits: readonly Credit[] }): ReactElement {
  const [openCredit, setOpenCredit] = useState<Credit | null>(null);
  return (
    <>
      <ListCard>
        {credits.map((credit) => (
          <ListRow
            key={credit.name}
            title={credit.name}
            subtitle={licenses[credit.licenseId].name}
            onPress={() => setOpenCredit(credit)}
          />
        ))}
      </ListCard>
      {openCredit && <CreditSheet credit={openCredit} onClose={() => setOpenCredit(null)} />}
    </>
  );
}
