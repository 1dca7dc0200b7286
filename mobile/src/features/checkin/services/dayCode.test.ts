import { dayCodeOf } from '@vetpractice/contract/checkin';

import { computeDayCode, hmacSha256 } from './dayCode';

test('RFC 4231, case 2', async () => {
  expect(await computeDayCode('p', 'Jefe', 'what do ya want for nothing?')).toEqual({
    payload: 'p:5bdcc146bf60754e6a042426089575c75a003f089d2739839dec58b964ec3843',
    digits: '947189',
  });
});

test('RFC 4231, case 6: a key longer than a block, and a leading zero', async () => {
  const message = Buffer.from('Test Using Larger Than Block-Size Key - Hash Key First');
  const mac = await hmacSha256(new Uint8Array(131).fill(0xaa), message);
  expect(dayCodeOf('p', mac).digits).toBe('043263');
});
