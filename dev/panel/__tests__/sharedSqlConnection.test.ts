import { openNodeSqlConnection } from '../../nodeSqlConnection';
import { shareSqlConnection } from '../sharedSqlConnection';

const openConnection = async () => openNodeSqlConnection();

test('gives every caller the same connection', async () => {
  const openShared = shareSqlConnection(openConnection);

  expect(await openShared()).toBe(await openShared());
});

test('opens a new connection after close', async () => {
  const openShared = shareSqlConnection(openConnection);
  await (await openShared()).close();

  const connection = await openShared();

  expect(await connection.select('SELECT 1 AS value')).toEqual([{ value: 1 }]);
});

test('opens again after a failure', async () => {
  const openShared = shareSqlConnection(jest.fn(openConnection).mockRejectedValueOnce(new Error()));
  await expect(openShared()).rejects.toThrow();

  await expect(openShared()).resolves.toHaveProperty('select');
});
