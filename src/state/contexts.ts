import { createContext, use, type Context } from 'react';

import type { LocalDate } from '@/domain/localDate';
import type { Services } from '@/services/services';

import type { AppStores } from './appStores';

export const ServicesContext = createContext<Services | null>(null);
export const AppStoresContext = createContext<AppStores | null>(null);
export const TodayContext = createContext<LocalDate | null>(null);

function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = use(context);
  if (value === null) throw new Error(`${contextName} has no provider above this component`);
  return value;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useAppStores(): AppStores {
  return useRequiredContext(AppStoresContext, 'AppStoresContext');
}

/** The device's calendar date. Changes at midnight and on a return to the foreground. */
export function useToday(): LocalDate {
  return useRequiredContext(TodayContext, 'TodayContext');
}
