import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { METRIC_LABELS } from '@/lib/content/labels';
import { HEALTH_METRICS } from '@/lib/content/taxonomy';
import { formatList } from '@/lib/domain/format';
import type { HealthImportResult } from '@/lib/state/commands/health-import';
import { useServices } from '@/lib/state/context';

import { HealthSettingsButton } from './health-settings-button';

/** Explains an import that failed, found nothing or lacked a permission. Otherwise renders nothing. */
export function HealthImportNotice({ result }: { result: HealthImportResult }): ReactNode {
  const { storeName, permissionInstructions } = useServices().health;

  if (result.failedMetrics.length > 0) {
    const metricNames = result.failedMetrics.map((metric) => METRIC_LABELS[metric].toLowerCase());
    return (
      <Notice
        isAnnounced
        color="AtRisk"
        title="Some data didn’t arrive"
        message={`We couldn’t read ${formatList(metricNames)}. We’ll try again each time you open Spryway.`}
      />
    );
  }
  if (result.valueCount === 0) {
    return (
      <Notice
        isAnnounced
        color="AtRisk"
        title="No data came through"
        message={`${storeName} may have no recent data, or access may be off. ${permissionInstructions}`}
      >
        <HealthSettingsButton label={`Open ${storeName}`} />
      </Notice>
    );
  }
  if (result.readableMetrics.length === HEALTH_METRICS.length) return null;
  return (
    <Notice
      title="Some items are turned off"
      message={`That’s fine. You can add them at any time. ${permissionInstructions}`}
    />
  );
}
