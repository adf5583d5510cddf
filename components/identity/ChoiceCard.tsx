import type { ReactNode } from 'react';

import { Card, Column, Icon, playSelectionHaptic, Row, ScalePressable } from '@/design-system';

interface ChoiceCardProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  children: ReactNode;
}

/** A card that is one checkbox. */
export function ChoiceCard({ label, isChecked, onChange, children }: ChoiceCardProps) {
  function toggle() {
    playSelectionHaptic();
    onChange(!isChecked);
  }

  return (
    <ScalePressable role="checkbox" aria-label={label} aria-checked={isChecked} onPress={toggle}>
      <Card>
        <Row gap="md">
          <Column fill gap="xs">
            {children}
          </Column>
          <Icon
            name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
            color={isChecked ? 'brand' : 'placeholder'}
            size={28}
          />
        </Row>
      </Card>
    </ScalePressable>
  );
}
