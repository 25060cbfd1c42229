import { Platform, View } from 'react-native';

import { createId } from '@/lib/services/create-id';
import { createNativeCueService } from '@/lib/services/cues/native-cue-service';
import { createNativeDeviceServices } from '@/lib/services/device/native-device-services';
import { nativeFileService } from '@/lib/services/files/native-file-service';
import { openNativeDatabase } from '@/lib/services/open-native-database';
import { NativeTimePicker } from '@/lib/services/reminders/native-time-picker';
import type { Services } from '@/lib/services/services';
import { createRuntime } from '@/lib/state/runtime';

import { createBrowserEnvironment } from './browser-environment';
import { createBrowserFileService } from './browser-files';
import { createSharedFakes, type FakeServices } from './fake-services';
import { injectStorageFaults } from './fake-storage';
import { loadSampleUser } from './samples/load-sample-user';
import { SAMPLE_USERS, type SampleKey } from './samples/sample-users';

/** What differs between the dev entry on a phone and in the browser. */
export interface DevEnvironment {
  services: Pick<Services, 'openDatabase'> & Partial<FakeServices>;
  /** Saves the state that would not survive a reload by itself. */
  persistState: () => Promise<void>;
  sampleKey?: SampleKey;
  showsMenu: boolean;
}

export interface DevSetup extends DevEnvironment {
  services: FakeServices;
}

const PHONE_ENVIRONMENT: DevEnvironment = {
  services: { openDatabase: () => openNativeDatabase('preview.db') },
  persistState: () => Promise.resolve(),
  showsMenu: true,
};

export async function createDevSetup(): Promise<DevSetup> {
  const isBrowser = Platform.OS === 'web';
  const fakes = createSharedFakes();
  fakes.files.delegate = isBrowser ? createBrowserFileService() : nativeFileService;
  const environment = isBrowser ? await createBrowserEnvironment(fakes) : PHONE_ENVIRONMENT;
  const services: FakeServices = {
    ...createNativeDeviceServices(),
    createId,
    cues: createNativeCueService(),
    MagicTapView: View,
    TimePicker: NativeTimePicker,
    ...fakes,
    ...environment.services,
    openDatabase: injectStorageFaults(environment.services.openDatabase, fakes.storage),
  };

  if (environment.sampleKey) {
    loadSampleUser(createRuntime(services), services, SAMPLE_USERS[environment.sampleKey]);
    await environment.persistState();
  }
  return { ...environment, services };
}
