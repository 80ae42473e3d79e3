import { createContext, use } from 'react';
import type { Calculation } from '../api/calculations/shapes';

/** The pages that open over the tabs. Each screen takes its entry as props. */
export type Pages = { result: { id: string }; edit: { calculation: Calculation }; security: object };

export interface Navigation {
  open<Name extends keyof Pages>(name: Name, params: Pages[Name]): void;
  back(): void;
}

export const NavigationContext = createContext<Navigation | null>(null);

export const useNavigation = () => use(NavigationContext) as Navigation;
