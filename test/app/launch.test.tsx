import { screen } from '@testing-library/react-native';

import { createEdge } from '../factories';
import { createMemoryStorage } from '../memoryStorage';
import { createTestServices, renderApp, restartApp } from '../renderApp';
import { createStoredData } from '../storedData';
import { getEdgeNames, pressButton } from '../userActions';

function createServices(changes = {}) {
  return createTestServices(
    createMemoryStorage({ ...createStoredData([{ edges: [createEdge()] }]), ...changes }),
  );
}

test('the splash screen is hidden once the data is on screen', async () => {
  expect((await renderApp()).hideSplashScreen).toHaveBeenCalledTimes(1);
});

test('unreadable storage offers Retry, which opens the data', async () => {
  const services = createServices();
  services.storage.isReadFailing = true;
  await renderApp(services);
  services.storage.isReadFailing = false;
  await pressButton('Retry');
  expect(getEdgeNames()).toEqual(['Front']);
});

test('data from a newer version asks for an update', async () => {
  await renderApp(createServices({ jobs: '{"schemaVersion":2}' }));
  expect(screen.getByText('Update Eaveline')).toBeOnTheScreen();
});

test('damaged data is reported once', async () => {
  const services = await renderApp(createServices({ unitPrices: 'damaged' }));
  expect(screen.getByText('Some saved data was damaged')).toBeOnTheScreen();
  await restartApp(services);
  expect(screen.queryByText('Some saved data was damaged')).toBeNull();
});

test('a render error offers a way back, with the data intact', async () => {
  const services = await renderApp(createServices());
  const errorSpy = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  Object.defineProperty(services, 'appVersion', {
    get() {
      throw new Error('Simulated render failure.');
    },
  });
  await pressButton('Settings');
  errorSpy.mockClear();
  await pressButton('Back to Eaveline');
  expect(getEdgeNames()).toEqual(['Front']);
});
