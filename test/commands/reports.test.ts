import { FILE_TIMEOUT_MS } from '@/lib/services/files/file-service';
import { TimeoutError } from '@/lib/services/timeout';
import { createDoctorPdf } from '@/lib/state/commands/reports';
import { clearSafetyPause, saveSafetyAnswers } from '@/lib/state/commands/safety';
import { createRuntime, type Runtime } from '@/lib/state/runtime';
import { buildCheckInAnswers, DOCTOR_SUMMARY } from '@test/builders';
import { advanceDays, createUser } from '@test/test-runtime';

const UNUSED_TRIAL = { isUsed: false, savedSummary: null };

function getTrialState({ store }: Runtime) {
  const { entitlement, settings } = store.getState();
  return { isUsed: entitlement.doctorPdfTrialUsed, savedSummary: settings.trialDoctorSummary };
}

describe('createDoctorPdf', () => {
  it('keeps the used free try and its summary across a restart', async () => {
    const runtime = await createUser();
    await createDoctorPdf(runtime, DOCTOR_SUMMARY);
    expect(getTrialState(createRuntime(runtime.services))).toEqual({
      isUsed: true,
      savedSummary: expect.objectContaining(DOCTOR_SUMMARY),
    });
  });

  it('rejects a second summary on the free tier', async () => {
    const runtime = await createUser();
    await createDoctorPdf(runtime, DOCTOR_SUMMARY);
    await expect(createDoctorPdf(runtime, DOCTOR_SUMMARY)).rejects.toThrow(
      'access.doctorPdf is false',
    );
  });

  it('does not use the free try when the render fails', async () => {
    const runtime = await createUser();
    runtime.services.files.mode = 'fail';
    await expect(createDoctorPdf(runtime, DOCTOR_SUMMARY)).rejects.toThrow();
    expect(getTrialState(runtime)).toEqual(UNUSED_TRIAL);
  });

  it('does not use the free try when the render times out', async () => {
    const runtime = await createUser();
    runtime.services.files.mode = 'hang';
    const rejection = expect(createDoctorPdf(runtime, DOCTOR_SUMMARY)).rejects.toThrow(
      TimeoutError,
    );
    await jest.advanceTimersByTimeAsync(FILE_TIMEOUT_MS);
    await rejection;
    expect(getTrialState(runtime)).toEqual(UNUSED_TRIAL);
  });

  it('does not use the free try of a subscriber', async () => {
    const runtime = await createUser({ isPro: true });
    await createDoctorPdf(runtime, DOCTOR_SUMMARY);
    expect(getTrialState(runtime)).toEqual(UNUSED_TRIAL);
  });

  it.each([
    ['US', 'letter'],
    ['CA', 'letter'],
    ['GB', 'a4'],
    [null, 'a4'],
  ])('in region %s renders on %s paper', async (regionCode, expected) => {
    const runtime = await createUser();
    runtime.services.getRegionCode.mockReturnValue(regionCode);
    const { uri } = await createDoctorPdf(runtime, DOCTOR_SUMMARY);
    expect(runtime.services.files.generatedFiles.get(uri)?.pageSize).toBe(expected);
  });
});

describe('marking a safety event as a mistake', () => {
  it('deletes a free summary that lists the event, and returns the free try', async () => {
    const runtime = await createUser({ checkIn: { fall: true } });
    await createDoctorPdf(runtime, DOCTOR_SUMMARY);
    clearSafetyPause(runtime, 'mistake');
    expect(getTrialState(runtime)).toEqual(UNUSED_TRIAL);
  });

  it('keeps a free summary from before the event', async () => {
    const runtime = await createUser();
    await createDoctorPdf(runtime, DOCTOR_SUMMARY);
    advanceDays(runtime, 1);
    saveSafetyAnswers(runtime, buildCheckInAnswers({ fall: true }));
    clearSafetyPause(runtime, 'mistake');
    expect(getTrialState(runtime)).toMatchObject({ isUsed: true, savedSummary: DOCTOR_SUMMARY });
  });
});
