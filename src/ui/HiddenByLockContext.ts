import { createContext } from 'react';

/** `true` for components that remain mounted behind the lock screen. */
export const HiddenByLockContext = createContext(false);
