import { router } from 'expo-router';

import type { Domain } from '@/lib/content/taxonomy';
import type { InputStep } from '@/lib/domain/input-steps';

/** Shows a tab, and closes any screens above the tabs. */
export function navigateToTab(
  path: '/' | '/trajectory' | '/abilities' | '/coach' | '/reports',
): void {
  if (router.canDismiss()) router.dismissTo(path);
  else router.replace(path);
}

export function navigateHome(): void {
  navigateToTab('/');
}

/** Goes back, or to Home when a deep link left no screen to go back to. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function navigateToDomain(domain: Domain): void {
  router.navigate(`/ability/${domain}`);
}

export function navigateToSource(sourceKey: string): void {
  router.navigate(`/sources/${sourceKey}`);
}

export function navigateToAction(actionKey: string): void {
  router.navigate(`/action/${actionKey}`);
}

export function getInputStepPath(step: InputStep): string {
  if (step === 'checkIn') return '/check-in';
  return step === 'health' ? '/settings/health' : `/checks/${step}`;
}
