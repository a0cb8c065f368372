import { useState, type ReactNode } from 'react';
import { Button } from './Button';
import type { IconName } from './icons';

interface Props {
  icon: IconName;
  label: string;
  startsOpen?: boolean;
  children: ReactNode;
}

/** Something put away, one tap from being shown. */
export function Fold({ icon, label, startsOpen = false, children }: Props) {
  const [isOpen, setIsOpen] = useState(startsOpen);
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
