import { useState, type ReactNode } from 'react';

interface SheetTriggerProps {
  renderTrigger: (openSheet: () => void) => ReactNode;
  renderSheet: (closeSheet: () => void) => ReactNode;
}

/** Holds the open state of one sheet for the control that opens it. */
export function SheetTrigger({ renderTrigger, renderSheet }: SheetTriggerProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {renderTrigger(() => {
        setIsOpen(true);
      })}
      {isOpen &&
        renderSheet(() => {
          setIsOpen(false);
        })}
    </>
  );
}
