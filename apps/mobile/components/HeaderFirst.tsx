import { createContext, use, useDeferredValue, type ReactElement, type ReactNode } from 'react';

const IsContentDue = createContext(true);

/**
 * Around a route. Its `Screen` answers the tap with the header, and draws the content in a second
 * pass, while a phone is already sliding it in. Later steps of the route are drawn whole.
 */
export function HeaderFirst({ children }: { children: ReactNode }): ReactElement {
  return <IsContentDue value={useDeferredValue(true, false)}>{children}</IsContentDue>;
}

export function AfterHeader({ children }: { children: ReactNode }): ReactNode {
  return use(IsContentDue) && children;
}
