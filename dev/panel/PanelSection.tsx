import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';

export function PanelSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Card>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      {children}
    </Card>
  );
}
