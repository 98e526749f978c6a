import { act, render, screen } from '@testing-library/react-native';

import type { Edge } from '../src/models/edge';
import { App } from '../src/modules/app/App';
import { createMemoryStorage, type MemoryStorage } from './memoryStorage';
import { createStoredData, type StoredJob } from './storedData';
import { testSequences } from './testStore';

export function createTestServices(storage: MemoryStorage = createMemoryStorage()) {
  return {
    storage,
    files: {
      shareTextFile: jest.fn().mockResolvedValue('opened'),
      sharePdf: jest.fn().mockResolvedValue('opened'),
      pickFile: jest.fn().mockResolvedValue(null),
      deleteTemporaryFiles: jest.fn().mockResolvedValue(undefined),
    },
    haptics: { playTick: jest.fn(), playImpact: jest.fn() },
    copyText: jest.fn().mockResolvedValue(undefined),
    hideSplashScreen: jest.fn(),
    appVersion: '1.2.3',
    ...testSequences,
  };
}

type TestServices = ReturnType<typeof createTestServices>;

/** Advances the fake clock, running the writes, renders and animation frames that fall due. */
export async function advanceTime(durationMs = 40): Promise<void> {
  await act(async () => undefined);
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the whole app. Without `services` it is a fresh install. */
export async function renderApp(services = createTestServices()): Promise<TestServices> {
  render(<App services={services} />);
  await advanceTime();
  return services;
}

export function renderAppWithJobs(storedJobs: StoredJob[]): Promise<TestServices> {
  return renderApp(createTestServices(createMemoryStorage(createStoredData(storedJobs))));
}

export function renderAppWithEdges(edges: Edge[]): Promise<TestServices> {
  return renderAppWithJobs([{ edges }]);
}

/** Kills the app and launches it again on the same storage. */
export function restartApp(services: TestServices): Promise<TestServices> {
  screen.unmount();
  return renderApp(services);
}
