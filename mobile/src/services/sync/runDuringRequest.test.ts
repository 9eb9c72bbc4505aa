import { setImmediate } from 'node:timers/promises';
import { runDuringRequest } from './runDuringRequest';

it('reports a failed request only after the local work has ended', async () => {
  const onWorkEnded = jest.fn();
  const response = runDuringRequest(Promise.reject(new Error('Offline')), () =>
    setImmediate().then(onWorkEnded),
  );
  await expect(response).rejects.toThrow('Offline');
  expect(onWorkEnded).toHaveBeenCalled();
});

it('reports failed local work although the request succeeded', async () => {
  const response = runDuringRequest(Promise.resolve(), () => Promise.reject(new Error('Full')));
  await expect(response).rejects.toThrow('Full');
});
