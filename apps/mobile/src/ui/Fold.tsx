import { useState, type ReactNode } from 'react';
import { Button } from './Button';
import type { IconName } from './icons';

/** Something put away, one tap from being shown. */
export function Fold({ icon, label, children }: { icon: IconName; label: string; children: ReactNode }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        kind="bare"
        icon={isOpen ? 'up' : icon}
        label={label}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && children}
    </>
  );
}
