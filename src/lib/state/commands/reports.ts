import type { View } from 'react-native';

import { updateSettings } from '@/lib/db/repositories/settings';
import type { DoctorSummary } from '@/lib/domain/reports/doctor-summary-model';
import { getPageSize } from '@/lib/reports/doctor/page-size';
import { renderSummaryHtml } from '@/lib/reports/doctor/summary-html';
import { FILE_TIMEOUT_MS, type GeneratedFile } from '@/lib/services/files/file-service';
import { applyTimeout } from '@/lib/services/timeout';
import { runCommand, type Runtime } from '@/lib/state/runtime';

const DOCTOR_PDF_FILE_NAME = 'spryway-health-summary.pdf';
const FAMILY_CARD_FILE_NAME = 'spryway-update.png';

/** Renders `summary` at the page size of the device's region. It does not use the free try. */
export function renderDoctorPdf(
  { services }: Runtime,
  summary: DoctorSummary,
): Promise<GeneratedFile> {
  const pageSize = getPageSize(services.getRegionCode());
  const request = { html: renderSummaryHtml(summary), pageSize, fileName: DOCTOR_PDF_FILE_NAME };
  return applyTimeout(services.files.renderPdf(request), FILE_TIMEOUT_MS);
}

/** Renders `summary`. Only then does it use the free try and store it to be shared again. */
export async function createDoctorPdf(
  runtime: Runtime,
  summary: DoctorSummary,
): Promise<GeneratedFile> {
  const { access, isPro } = runtime.store.getState();
  if (!access.doctorPdf) throw new Error('access.doctorPdf is false because the free try is used');

  const file = await renderDoctorPdf(runtime, summary);
  if (!isPro) {
    runCommand(
      runtime,
      ({ transaction, now }) =>
        updateSettings(transaction, {
          trialDoctorSummary: { ...summary, createdAt: now.getTime() },
        }),
      { entitlementChanges: { doctorPdfTrialUsed: true } },
    );
  }
  return file;
}

export function captureFamilyCard({ services }: Runtime, view: View): Promise<GeneratedFile> {
  return applyTimeout(services.files.captureView(view, FAMILY_CARD_FILE_NAME), FILE_TIMEOUT_MS);
}
