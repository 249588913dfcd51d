import { useState, type ReactNode } from 'react';

import { Card } from './Card';
import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';

interface DisclosureProps extends Omit<RowContentProps, 'trailing'> {
  isInitiallyOpen?: boolean;
  children: ReactNode;
}

/** A row that shows or hides the content below it. */
export function Disclosure({ isInitiallyOpen = false, children, ...content }: DisclosureProps) {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return (
    <>
      <Card aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
        <RowContent
          {...content}
          trailing={<Icon name={isOpen ? 'chevronUp' : 'chevronDown'} size={20} tone="muted" />}
        />
      </Card>
      {isOpen && children}
    </>
  );
}
