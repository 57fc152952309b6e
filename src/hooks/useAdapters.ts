import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';
import type { Adapters } from '../types/adapters';

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  return useRequiredContext(AdaptersContext, 'AdaptersContext');
}
