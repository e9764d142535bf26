import { latestEach } from './once-each';

it('works an answer again only for a new key, or when something else that it rests on is new', () => {
  const work = jest.fn(({ feet }, times, { extra }) => feet * times + extra);
  const answer = latestEach(work);
  const [wall, other, more] = [{ feet: 12 }, { feet: 5 }, { extra: 1 }];
  expect([answer(wall, 2, more), answer(other, 2, more), answer(wall, 2, more)]).toEqual([25, 11, 25]);
  expect(work).toHaveBeenCalledTimes(2);
  expect([answer(wall, 3, more), answer(wall, 3, { extra: 4 })]).toEqual([37, 40]);
});
