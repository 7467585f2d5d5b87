import { dayChoices } from './dayChoices';

const beyondTomorrow = (today) => dayChoices(today).slice(2);

it('means the coming Saturday by Weekend, and the coming Monday by Next week', () => {
  expect(beyondTomorrow('2027-01-11')).toEqual([
    { name: 'weekend', day: '2027-01-16' },
    { name: 'nextWeek', day: '2027-01-18' },
  ]);
});

it('leaves out Weekend on a Friday, when Tomorrow says the same', () => {
  expect(beyondTomorrow('2027-01-15')).toEqual([{ name: 'nextWeek', day: '2027-01-18' }]);
});
