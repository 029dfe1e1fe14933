import { createRectangle, createTestFont, drawCharacter } from '../../test/support/fonts';
import { createTestServices } from '../../test/support/services';
import { shareFont } from './export-font';
import { TaskCancelledError } from './run-task';

afterEach(() => jest.restoreAllMocks());

it('shares nothing after a cancellation during the last step', async () => {
  const { services, controls } = await createTestServices();
  const font = drawCharacter(createTestFont({ characterSets: [] }), 'A', [
    createRectangle(0, 0, 90, 90),
  ]);
  // Each step now outlasts its time slice, as the Brotli step does on a phone.
  let time = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (time += 100));
  const controller = new AbortController();
  const onProgress = (progress) => progress === 1 && controller.abort();

  const sharing = shareFont(
    services,
    font,
    { format: 'woff2', includesColor: true },
    { onProgress, signal: controller.signal },
  );
  await expect(sharing).rejects.toThrow(TaskCancelledError);
  expect(controls.sharedFiles).toEqual([]);
});
