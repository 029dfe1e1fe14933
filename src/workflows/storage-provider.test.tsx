import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { ServicesProvider } from '@/services/services-context';
import { useLibrary } from '@/store/library-context';

import { createTestLibrary } from '../../test/support/database';
import { createTestFont } from '../../test/support/fonts';
import { createTestServices } from '../../test/support/services';
import { StorageProvider } from './storage-provider';

it('saves without any timer when the app goes to the background', async () => {
  const { services, controls } = await createTestServices([createTestFont()]);
  const wrapper = ({ children }) => (
    <ServicesProvider services={services}>
      <StorageProvider>{children}</StorageProvider>
    </ServicesProvider>
  );
  const { result } = await renderHook(useLibrary, { wrapper });
  const session = await result.current.openProject('test-project');

  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  session.applyEdit((font) => ({ ...font, sampleText: 'Saved' }));
  const [[, handleAppState]] = AppState.addEventListener.mock.calls;
  await act(() => {
    handleAppState('background');
    return new Promise(setImmediate);
  });

  const storedFont = await createTestLibrary(controls.connection).readFont('test-project');
  expect(storedFont.sampleText).toBe('Saved');
});
