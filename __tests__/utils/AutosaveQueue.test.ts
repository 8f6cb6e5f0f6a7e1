import { StorageError } from '@/storage/StorageError';
import { AutosaveQueue } from '@/utils/AutosaveQueue';

let queue;
let storedValues;
let statuses;

beforeEach(() => {
  queue = new AutosaveQueue();
  storedValues = [];
  statuses = [];
  queue.subscribe(() => statuses.push(queue.getStatus()));
});

/** The write fails once with each of `errorCodes`, and then succeeds. */
function enqueueValue(value, { errorCodes = [], delayMs = 0, ...options } = {}) {
  async function write() {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    const errorCode = errorCodes.shift();
    if (errorCode) throw new StorageError(errorCode, `Writing ${value} failed.`);
    storedValues.push(value);
  }
  queue.enqueue({ ownerId: 'report-1', write, ...options });
  return queue.writePending();
}

it('stores edits in order when an earlier write is slower', async () => {
  enqueueValue('3', { delayMs: 10 });
  await enqueueValue('37');
  expect(storedValues).toEqual(['3', '37']);
});

it('reports "saved" only after the last write', async () => {
  enqueueValue('3');
  await enqueueValue('37');
  expect(statuses).toEqual(['saving', 'saved']);
});

describe.each([
  ['operation_failed', 'failed'],
  ['storage_full', 'storage_full'],
])('after a write fails with %s', (errorCode, status) => {
  beforeEach(() => enqueueValue('3', { errorCodes: [errorCode, errorCode] }));

  it(`stays "${status}" while a further edit fails too`, async () => {
    await enqueueValue('37');
    expect(statuses).toEqual(['saving', status]);
  });

  it('holds back later writes', async () => {
    await enqueueValue('37');
    expect(storedValues).toEqual([]);
  });

  it('stores every edit in order on a retry', async () => {
    await enqueueValue('37');
    await queue.writePending();
    expect([storedValues, queue.getStatus()]).toEqual([['3', '37'], 'saved']);
  });

  it('rejects flush with that code', async () => {
    await expect(queue.flush()).rejects.toMatchObject({ code: errorCode });
  });

  it('clears the failure when its report is discarded', () => {
    queue.discardWrites('report-1');
    expect(queue.getStatus()).toBe('idle');
  });

  it('keeps the writes of other reports when its report is discarded', async () => {
    await enqueueValue('Kiel', { ownerId: 'report-2' });
    queue.discardWrites('report-1');
    await queue.flush();
    expect(storedValues).toEqual(['Kiel']);
  });
});

describe('a write that storage refuses', () => {
  it('is reported to its owner and never shows "saved"', async () => {
    const onRefused = jest.fn();
    await enqueueValue('3', { errorCodes: ['report_locked'], onRefused });
    expect(onRefused).toHaveBeenCalledTimes(1);
    expect(statuses).toEqual(['saving', 'idle']);
  });

  it('is dropped, so that later writes proceed', async () => {
    enqueueValue('3', { errorCodes: ['report_locked'] });
    await enqueueValue('Kiel', { ownerId: 'report-2' });
    expect(storedValues).toEqual(['Kiel']);
  });
});
