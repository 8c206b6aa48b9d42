import { useState, type ReactNode } from 'react';

import { LinkRow, type LinkRowProps } from '../controls/Row';
import { BottomSheet } from './BottomSheet';

interface SheetRowProps extends Omit<LinkRowProps, 'onPress'> {
  /** Renders the content of the sheet. */
  children(closeSheet: () => void): ReactNode;
}

/** A row that opens a sheet with the same title. */
export function SheetRow({ children: renderContent, ...rowProps }: SheetRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <LinkRow {...rowProps} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet title={rowProps.title} onClose={closeSheet}>
          {renderContent(closeSheet)}
        </BottomSheet>
      )}
    </>
  );
}
