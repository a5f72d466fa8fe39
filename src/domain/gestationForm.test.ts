import { evaluateGestationForm, type GestationForm } from './gestationForm';

function evaluateForm(changes: Partial<GestationForm>) {
  return evaluateGestationForm(
    {
      direction: 'fromBreeding',
      date: '2027-05-15',
      secondDate: null,
      gestationDaysText: '283',
      ...changes,
    },
    '2027-01-10',
  );
}

test('accepts a breeding date exactly one year ahead', () => {
  expect(evaluateForm({ date: '2028-01-10' }).errors).toEqual({});
});

test('rejects a breeding date more than one year ahead', () => {
  expect(evaluateForm({ date: '2028-01-11' })).toEqual({
    pregnancy: null,
    errors: { date: 'tooFarAhead' },
  });
});

test('applies the one-year limit to the breeding date derived from a calving date', () => {
  expect(
    evaluateForm({ direction: 'fromCalving', date: '2028-02-22' }).pregnancy?.breedingDate,
  ).toBe('2027-05-15');
});

test.each(['', '269', '296', '28.3', 'abc'])(
  'rejects gestationDaysText %p',
  (gestationDaysText) => {
    expect(evaluateForm({ gestationDaysText }).errors).toEqual({ gestationDays: 'outOfRange' });
  },
);

test('keeps the first result when the second date precedes the first', () => {
  expect(evaluateForm({ secondDate: '2027-05-14' })).toMatchObject({
    pregnancy: { breedingDate: '2027-05-15', secondBreedingDate: null },
    errors: { secondDate: 'beforeFirstDate' },
  });
});
