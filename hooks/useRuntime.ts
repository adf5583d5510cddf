import { createContext, use } from 'react';

import type { Device } from '@/services/device/types';
import type { Runtime } from '@/store/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeContext');
  return runtime;
}

export function useDevice(): Device {
  return useRuntime().device;
}
