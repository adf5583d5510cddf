import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** Returns an id for the row that this form creates, so that a retry never makes a second one. */
export function useClientId(): string {
  const [id] = useState(randomUUID);
  return id;
}
