import { suggestRefresherDate } from '../../../src/lib/catalogue/suggestRefresherDate';

describe('suggestRefresherDate', () => {
  it('returns the fifth anniversary of issueDate for a five-year course', () => {
    expect(suggestRefresherDate('AFF', '2024-09-22')).toBe('2029-09-22');
  });

  it.each(['Security Awareness', 'Welding course'])('returns null for %s', (name) => {
    expect(suggestRefresherDate(name, '2024-09-22')).toBeNull();
  });
});
