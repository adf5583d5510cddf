import { Logo, Row } from '@/design-system';

import { SetupExitButton } from './SetupExitButton';

/** The header of the screens between signing in and Home. */
export function SetupHeader() {
  return (
    <Row justify="space-between">
      <Logo size={36} />
      <SetupExitButton />
    </Row>
  );
}
