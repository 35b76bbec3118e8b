import type { ReactNode } from 'react';
import { Slot } from '../../navigation';
import { Screen } from '../../ui';

/** Each business tool draws its own `Section` here, through the `businessSections` slot. */
export function BusinessScreen(): ReactNode {
  return (
    <Screen title="Business" canRefresh>
      <Slot name="businessSections" props={{}} />
    </Screen>
  );
}
