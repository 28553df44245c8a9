import { createContext } from 'react';

export const HistoryContext = createContext(null);
export const DeferredHistoryContext = createContext(null);
