import { createContext, use } from 'react';
import { useStore } from 'zustand';

import { getWeekdayIndex, parseLocalDate, type WeekdayIndex } from '@/lib/domain/calendar';
import type { UserState } from '@/lib/domain/user-status';
import type { Services } from '@/lib/services/services';

import { getUserState, type Runtime, type StoreState } from './runtime';

export const ServicesContext = createContext<Services | null>(null);
export const RuntimeContext = createContext<Runtime | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

/** `selector` must return a part of the state or a primitive, never a new object. */
export function useAppState<Value>(selector: (state: StoreState) => Value): Value {
  return useStore(useRuntime().store, selector);
}

/** For screens under `app/(main)`, which render only after setup. */
export function useUser(): UserState {
  return useAppState(getUserState);
}

export function useWeekdayIndex(): WeekdayIndex {
  return useAppState((state) => getWeekdayIndex(parseLocalDate(state.today)));
}
